import type { DevicePlatform } from "@dfs/core/api/devices";
import type { ItemKind, ItemType } from "@dfs/core/api/transfers";
import File from "lucide-react-native/icons/file";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileText from "lucide-react-native/icons/file-text";
import Film from "lucide-react-native/icons/film";
import Folder from "lucide-react-native/icons/folder";
import Globe from "lucide-react-native/icons/globe";
import Image from "lucide-react-native/icons/image";
import Laptop from "lucide-react-native/icons/laptop";
import Smartphone from "lucide-react-native/icons/smartphone";
import Type from "lucide-react-native/icons/type";
import type { LucideIcon } from "./ui/icon";

export const PLATFORM_ICON: Record<DevicePlatform, LucideIcon> = {
  phone: Smartphone,
  computer: Laptop,
  browser: Globe,
};

export const KIND_ICON: Record<ItemKind, LucideIcon> = {
  photo: Image,
  video: Film,
  document: FileText,
  archive: FileArchive,
  text: Type,
  other: File,
};

export function itemIcon({ type, kind }: { type: ItemType; kind: ItemKind }): LucideIcon {
  return type === "folder" ? Folder : KIND_ICON[kind];
}
