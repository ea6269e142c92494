// biome-ignore lint/suspicious/noControlCharactersInRegex: finding them is the point
const UNSAFE = /[\0-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

/** Replaces the characters that could move a terminal's cursor or reorder what is shown. */
export function safeText(text: string): string {
  return text.replace(UNSAFE, "\ufffd");
}

/** The same for a message, which keeps its lines and tabs. */
export function safeMessage(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(UNSAFE, (found) => (found === "\n" || found === "\t" ? found : "\ufffd"));
}
