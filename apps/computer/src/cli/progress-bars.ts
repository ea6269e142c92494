import { safeText } from "@dfs/core/util/safe-text";
import { formatDuration, formatSize, formatSpeed, percentOf } from "@dfs/view/format";
import { createSpeedMeter, type SpeedMeter } from "@dfs/view/speed";
import { Format, type GenericFormatter, MultiBar, Presets, type SingleBar } from "cli-progress";
import type { Output } from "./output";

export interface BarState {
  label: string;
  done: number;
  total: number;
  /** Stands in for sizes, speed and time left: "Paused", or "3 of 20". */
  remark?: string;
}

export interface ProgressBars {
  set(id: string, state: BarState): void;
  remove(id: string): void;
  /** A line under the bars. */
  setHint(hint: string | null): void;
}

const REDRAW_MS = 200;

const formatRow: GenericFormatter = (options, { progress }, { text, plain }) =>
  plain ? text : `${Format.BarFormat(progress, options)} ${text}`;

/** One bar for each running job, on standard error. They come back by themselves after a printed line. */
export function createProgressBars(output: Output): ProgressBars {
  const jobs = new Map<string, { state: BarState; meter: SpeedMeter }>();
  let hint: string | null = null;
  let drawn: { group: MultiBar; bars: SingleBar[] } | null = null;
  let timer: NodeJS.Timeout | undefined;

  function erase() {
    drawn?.group.stop();
    drawn = null;
  }

  function redraw() {
    if (!output.isLive) return;
    const rows = Array.from(jobs.values(), ({ state, meter }) => ({
      percent: percentOf(state.done, state.total),
      text: rowText(state, meter),
      plain: false,
    }));
    if (hint) rows.push({ percent: 0, text: hint, plain: true });
    if (drawn?.bars.length !== rows.length) erase();
    if (!drawn) {
      const group = new MultiBar(
        { stream: output.stderr, format: formatRow, barsize: 16, clearOnComplete: true },
        Presets.shades_classic,
      );
      drawn = { group, bars: rows.map((row) => group.create(100, row.percent, row)) };
    }
    for (const [index, row] of rows.entries()) drawn.bars[index]?.update(row.percent, row);
  }

  output.eraseBars = erase;
  return {
    set(id, state) {
      const meter = jobs.get(id)?.meter ?? createSpeedMeter();
      meter.record(state.done, performance.now());
      jobs.set(id, { state, meter });
      timer ??= setInterval(redraw, REDRAW_MS).unref();
    },
    remove(id) {
      jobs.delete(id);
      erase();
      if (jobs.size > 0) return;
      clearInterval(timer);
      timer = undefined;
    },
    setHint(text) {
      hint = text;
    },
  };
}

function rowText({ label, done, total, remark }: BarState, meter: SpeedMeter): string {
  const pace = meter.pace(total, performance.now());
  const figures = [`${formatSize(done)} of ${formatSize(total)}`];
  if (pace) figures.push(formatSpeed(pace.bytesPerSecond), `${formatDuration(pace.msLeft)} left`);
  const percent = `${percentOf(done, total)}%`.padStart(4);
  return [percent, ...(remark ? [remark] : figures), safeText(label)].join("  ");
}
