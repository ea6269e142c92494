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
  const shown = text.slice(0, lines ? lines * 200 : SHOWN_LENGTH);
  let offset = 0;
  const parts = [];
  for (const { text: words, href } of splitLinks(shown)) {
    const isWhole = offset + words.length < shown.length || shown === text;
    parts.push(
      href && isWhole ? (
        <Text
          key={offset}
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
    );
    offset += words.length;
  }
  return (
    <Text selectable numberOfLines={lines}>
      {parts}
      {shown !== text && "…"}
    </Text>
  );
}
