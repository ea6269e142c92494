import { formatDuration, formatSize, formatSpeed, percentOf } from "@dfs/view/format";
import type { Tone } from "@dfs/view/tokens";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { ArrowDown, ArrowUp, Check, TriangleAlert, X } from "lucide-preact";
import { useLayoutEffect, useRef } from "preact/hooks";
import { asksToKeep } from "../saving/download";
import type { Activity, Phase } from "../stores/activity";
import { useStores } from "../stores/stores";
import { IconTile } from "./ui/badge";
import { Button } from "./ui/button";
import { ProgressBar } from "./ui/progress-bar";

const TONES: Record<Phase, Tone> = {
  preparing: "neutral",
  moving: "accent",
  packing: "neutral",
  done: "success",
  failed: "danger",
};

const KEEP_NOTE = "If the browser calls this download insecure, choose Keep. It came encrypted.";

/** The running and just finished sends and saves. */
export function Activities() {
  const list = useStores().activities.list.value;
  const tray = useRef<HTMLUListElement>(null);
  const [newest] = list;
  useLayoutEffect(() => {
    if (newest) tray.current?.scrollTo(0, 0);
  }, [newest]);
  if (!newest) return null;
  return (
    <ul ref={tray} class="activities" aria-label="Transfers">
      {list.map((activity) => (
        <ActivityCard key={activity} activity={activity} />
      ))}
    </ul>
  );
}

function ActivityCard({ activity }: { activity: Activity }) {
  const { activities, room } = useStores();
  const { direction, isRunning } = activity;
  const phase = activity.phase.value;
  const title = activity.title.value;
  const fileName = activity.fileName.value;
  const failure = phase === "failed" ? activity.failure.value : null;
  const arrow = direction === "in" ? ArrowDown : ArrowUp;
  const isSaved = phase === "done" && direction === "in";
  const notes = [
    ...(failure ? [FAILURE_WORDING[failure.code].next] : []),
    ...activity.notes.value,
    ...(!failure && fileName && asksToKeep(fileName) ? [KEEP_NOTE] : []),
  ];
  const again = isSaved || (failure && !room.hasEnded.value) ? activity.again : null;
  const againButton = again && <Button onClick={again}>{isSaved ? "Save again" : "Retry"}</Button>;
  return (
    <li class="activity" data-phase={phase}>
      <div class="row activity-head">
        <IconTile icon={isRunning ? arrow : failure ? TriangleAlert : Check} tone={TONES[phase]} />
        <div class="grow">
          <p class="name clip">{title}</p>
          {isRunning && <Figures activity={activity} />}
          <p class={failure ? "error" : "meta"} role="status">
            {failure && FAILURE_WORDING[failure.code].title}
            {phase === "done" && (isSaved ? "In your downloads" : "Sent")}
          </p>
        </div>
        {notes.length === 0 && againButton}
        <Button
          look="quiet"
          icon={X}
          label={`${isRunning ? "Cancel" : "Dismiss"} ${title}`}
          onClick={() => activities.dismiss(activity)}
        />
      </div>
      {isRunning && <Bar activity={activity} />}
      {phase === "moving" && <Waiting activity={activity} />}
      {notes.length > 0 && (
        <div class="notes">
          {againButton}
          <p class="meta">{notes.join(" ")}</p>
        </div>
      )}
    </li>
  );
}

function Figures({ activity }: { activity: Activity }) {
  const { doneBytes, totalBytes, pace } = activity.progress.value;
  const phase = activity.phase.value;
  if (phase !== "moving") {
    return <p class="meta">{phase === "packing" ? "Making the ZIP…" : "Preparing…"}</p>;
  }
  return (
    <p class="meta figures">
      <span>{`${formatSize(doneBytes)} of ${formatSize(totalBytes)}`}</span>{" "}
      {pace && (
        <span>{`${formatSpeed(pace.bytesPerSecond)} · ${formatDuration(pace.msLeft)} left`}</span>
      )}
    </p>
  );
}

function Waiting({ activity }: { activity: Activity }) {
  const { holdUp } = activity.progress.value;
  if (!holdUp) return null;
  return (
    <div class="row">
      <p class="meta grow">Waiting for {holdUp.by}</p>
      <Button onClick={activity.finishEarly}>Save {holdUp.wholeCount} now</Button>
    </div>
  );
}

function Bar({ activity }: { activity: Activity }) {
  const { doneBytes, totalBytes } = activity.progress.value;
  return (
    <ProgressBar
      label={activity.title.value}
      percent={percentOf(doneBytes, totalBytes)}
      tone={TONES[activity.phase.value]}
    />
  );
}
