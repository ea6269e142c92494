import type { ComponentChildren } from "preact";
import { useEffect, useState } from "preact/hooks";
import { useInSight } from "./use-in-sight";

interface LongListProps<Entry> {
  class?: string;
  entries: readonly Entry[];
  step: number;
  children(entry: Entry): ComponentChildren;
}

/** Adds rows as its end comes near. The style sheet has the browser skip those out of sight. */
export function LongList<Entry>({ class: name, entries, step, children }: LongListProps<Entry>) {
  const [count, setCount] = useState(step);
  return (
    <div class="long-list">
      <ul class={name}>{entries.slice(0, count).map(children)}</ul>
      {count < entries.length && <Horizon key={count} onSeen={() => setCount(count + step)} />}
    </div>
  );
}

function Horizon({ onSeen }: { onSeen(): void }) {
  const [ref, isInSight] = useInSight<HTMLDivElement>();
  useEffect(() => {
    if (isInSight) onSeen();
  }, [isInSight, onSeen]);
  return <div ref={ref} class="horizon" />;
}
