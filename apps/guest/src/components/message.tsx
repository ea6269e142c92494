import { toFailure } from "@dfs/core/failure";
import type { Drop, FeedItem } from "@dfs/core/hosting/feed";
import { safeMessage } from "@dfs/core/util/safe-text";
import { splitLinks } from "@dfs/view/links";
import { FAILURE_WORDING } from "@dfs/view/wording";
import copy from "copy-to-clipboard";
import { Check, Copy } from "lucide-preact";
import { useEffect, useState } from "preact/hooks";
import { useStores } from "../stores/stores";
import { Button } from "./ui/button";

const FOLDED_LENGTH = 600;
const FOLDED_LINES = 10;
const COPIED_MS = 2000;

const fold = (text: string) => text.slice(0, FOLDED_LENGTH).split("\n", FOLDED_LINES).join("\n");

export function Message({ drop, item }: { drop: Drop; item: FeedItem }) {
  const { client } = useStores().room;
  const [text, setText] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  useEffect(() => {
    client
      .text(drop.id, item.index)
      .then(setText, (error) => setProblem(FAILURE_WORDING[toFailure(error).code].title));
  }, [client, drop.id, item.index]);
  return text === null ? <p class="message meta">{problem ?? "Loading…"}</p> : <Text text={text} />;
}

function Text({ text }: { text: string }) {
  const [isUnfolded, setUnfolded] = useState(false);
  const [copied, setCopied] = useState<boolean | null>(null);
  const shown = isUnfolded ? text : fold(text);
  const isCut = shown.length < text.trimEnd().length;
  const parts = splitLinks(safeMessage(shown));
  const copyText = async () => {
    setCopied(await copy(text, { format: "text/plain" }));
    setTimeout(() => setCopied(null), COPIED_MS);
  };
  return (
    <div class="message grow">
      <p dir="auto">
        {parts.map(({ text: run, href }, at) =>
          // The fold may have cut the last link short.
          href && !(isCut && at === parts.length - 1) ? (
            <a key={at} href={href} target="_blank" rel="noopener noreferrer">
              {run}
            </a>
          ) : (
            run
          ),
        )}
        {isCut && "…"}
      </p>
      <div class="message-actions" aria-live="polite">
        <Button icon={copied ? Check : Copy} onClick={copyText}>
          {copied === null ? "Copy" : copied ? "Copied" : "Select the text to copy it"}
        </Button>
        {isCut && <Button onClick={() => setUnfolded(true)}>Show all</Button>}
      </div>
    </div>
  );
}
