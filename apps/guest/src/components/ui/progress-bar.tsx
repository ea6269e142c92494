import type { Tone } from "@dfs/view/tokens";

export function ProgressBar(props: { label: string; percent: number; tone: Tone }) {
  const { label, percent, tone } = props;
  return <progress class={`bar tone-${tone}`} aria-label={label} value={percent} max={100} />;
}
