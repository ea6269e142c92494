import type { ToolName } from "@dfs/core/library/api";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Package from "lucide-react-native/icons/package";
import PackageOpen from "lucide-react-native/icons/package-open";
import Repeat from "lucide-react-native/icons/repeat";
import Shrink from "lucide-react-native/icons/shrink";
import type { LucideIcon } from "../ui/icon";

export const TOOLS: Record<
  ToolName,
  { icon: LucideIcon; title: MessageDescriptor; hint: MessageDescriptor }
> = {
  compress: { icon: Shrink, title: msg`Compress`, hint: msg`Photos to 2048 px, videos to 1080p` },
  convert: { icon: Repeat, title: msg`Convert`, hint: msg`HEIC to JPG, videos to MP4` },
  strip: {
    icon: MapPinOff,
    title: msg`Strip metadata`,
    hint: msg`Remove location and camera data`,
  },
  zip: { icon: Package, title: msg`Zip`, hint: msg`Pack files into one archive` },
  unzip: { icon: PackageOpen, title: msg`Unzip`, hint: msg`Unpack a ZIP archive` },
};
