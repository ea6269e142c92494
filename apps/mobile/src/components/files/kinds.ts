import type { ItemKind } from "@dfs/core/api/transfers";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const GROUPS: { kind: ItemKind; name: MessageDescriptor }[] = [
  { kind: "photo", name: msg`Photos` },
  { kind: "video", name: msg`Videos` },
  { kind: "document", name: msg`Documents` },
  { kind: "archive", name: msg`Archives` },
  { kind: "text", name: msg`Text` },
  { kind: "other", name: msg`Other` },
];
