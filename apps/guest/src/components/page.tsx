import { formatCount } from "@dfs/view/format";
import { useComputed } from "@preact/signals";
import { useStores } from "../stores/stores";
import { Activities } from "./activities";
import { DropTarget } from "./drop-target";
import { Feed } from "./feed";
import { Connecting, Ended, Unreachable, Verify } from "./gate";
import { Header } from "./header";
import { People } from "./people";
import { ConfirmWithdrawal, Sheets } from "./sheets";
import { Sources } from "./sources";

export function Page() {
  const { status, errorCode, code, mode } = useStores().room.state.value;
  if (status === "ended") {
    // The host may have opened another room since this tab's link or session was made.
    return (
      <Ended code={errorCode === "room-closed" && !mode ? "bad-key" : errorCode}>
        <Missed />
        <Activities />
      </Ended>
    );
  }
  if (mode) return JOINED;
  if (code) return <Verify {...code} />;
  return status === "lost" || status === "reconnecting" ? <Unreachable /> : <Connecting />;
}

function Missed() {
  const count = useStores().saves.unsavedCount.value;
  return count > 0 ? <p class="support">You had not saved {formatCount(count, "item")}.</p> : null;
}

/** One element for good, so that a change of state does not redraw the feed. */
const JOINED = <Joined />;

function Joined() {
  const { room } = useStores();
  const title = useComputed(() => (room.isRoom.value ? "Share with everyone" : "Send"));
  return (
    <div class="shell">
      <Header />
      <Feed />
      <aside class="side">
        <Activities />
        <section class="share" aria-labelledby="share">
          <h2 id="share" class="wide-only">
            {title}
          </h2>
          <Sources />
          <p class="meta wide-only">Or drop files and folders anywhere, or paste.</p>
        </section>
        {room.isRoom.value && (
          <section class="members wide-only" aria-labelledby="people">
            <h2 id="people">People</h2>
            <People />
          </section>
        )}
      </aside>
      <DropTarget />
      <Sheets />
      <ConfirmWithdrawal />
    </div>
  );
}
