/** A run of a message. Only a part with an `href` may be clickable. */
export interface TextPart {
  text: string;
  href?: string;
}

// A link ends at a control or direction character, so that what is shown is what opens.
const LINK = /\bhttps?:\/\/[^\s<>"\p{Cc}\p{Cf}、。，！？（）「」“”]+/giu;
const OPENERS: Record<string, string> = { ")": "(", "]": "[", "}": "{" };

/** Cuts text into plain runs and http(s) links. Joined, the parts are the text again. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const match of text.matchAll(LINK)) {
    const href = withoutSentenceEnd(match[0]);
    if (!/^https?:\/\/[^/?#]/i.test(href)) continue;
    if (match.index > end) parts.push({ text: text.slice(end, match.index) });
    parts.push({ text: href, href });
    end = match.index + href.length;
  }
  if (end < text.length) parts.push({ text: text.slice(end) });
  return parts;
}

/** Drops closing punctuation, and closing brackets that the link itself did not open. */
function withoutSentenceEnd(candidate: string): string {
  const count = (character: string) => candidate.split(character).length - 1;
  const unopened = new Map(
    Object.entries(OPENERS).map(([closer, opener]) => [closer, count(closer) - count(opener)]),
  );
  let length = candidate.length;
  for (; length > 0; length -= 1) {
    const last = candidate.charAt(length - 1);
    const spare = unopened.get(last) ?? 0;
    if (spare > 0) unopened.set(last, spare - 1);
    else if (!".,;:!?'’*…".includes(last)) break;
  }
  return candidate.slice(0, length);
}
