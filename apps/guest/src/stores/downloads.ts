import { BULKY_BYTES } from "../saving/capacity";
import { download, type ReadyFile } from "../saving/download";
import type { Activity, ActivityStore } from "./activity";

/** Finished saves, which the browser holds for "Save again" until their room is needed. */
export class Downloads {
  hasMadeBulky = false;
  /** A card holds its file, so a dismissed one must not be kept alive from here. */
  private readonly bulky: { release(): void; card: WeakRef<Activity> }[] = [];

  constructor(private readonly activities: ActivityStore) {}

  start(file: ReadyFile, activity: Activity): void {
    const release = download(file);
    activity.again = () => this.start(file, activity);
    if (file.blob.size < BULKY_BYTES) return;
    this.hasMadeBulky = true;
    this.bulky.push({ release, card: new WeakRef(activity) });
  }

  /** Call it on a press only: by then the user has answered the browser about these. */
  makeRoom(): void {
    for (const { release, card } of this.bulky.splice(0)) {
      const activity = card.deref();
      if (activity) this.activities.dismiss(activity);
      release();
    }
  }
}
