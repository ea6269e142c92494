import { safeMessage } from "@dfs/core/util/safe-text";
import { splitLinks } from "@dfs/view/links";
import { t } from "@lingui/core/macro";
import { Linking } from "react-native";
import { writeClipboard } from "@/platform/clipboard";
import { Text } from "./ui/text";
import { toast, toastError } from "./ui/toast";

/** More than this is slow to lay out, and is still copied whole. */
const SHOWN_LENGTH = 20_000;

export async function copyText(text: string): Promise<void> {
  await writeClipboard(text);
  toast(t`Copied`);
}

/** Someone's text, in which only http and https links can be opened. */
export function MessageText({ text, lines }: { text: string; lines?: number }) {
  const limit = lines ? lines * 200 : SHOWN_LENGTH;
  const isCut = text.length > limit;
  const parts = splitLinks(safeMessage(text.slice(0, limit)));
  return (
    <Text selectable numberOfLines={lines}>
      {parts.map(({ text: words, href }, place) =>
        // A link that was cut short would lead somewhere else.
        href && !(isCut && place === parts.length - 1) ? (
          <Text
            // biome-ignore lint/suspicious/noArrayIndexKey: the parts of a text never move
            key={place}
            role="link"
            tone="accent"
            className="underline"
            onPress={() => Linking.openURL(href).catch(toastError)}
          >
            {words}
          </Text>
        ) : (
          words
        ),
      )}
      {isCut && "…"}
    </Text>
  );
}
