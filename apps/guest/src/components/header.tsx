import { ArrowRightLeft, Lock, Users } from "lucide-preact";
import { useStores } from "../stores/stores";
import { Badge } from "./ui/badge";
import { Button } from "./ui/button";

export function Header() {
  const { room, sheet } = useStores();
  const { status, errorCode, members } = room.state.value;
  const host = room.host.value?.name ?? "the host";
  const online = members.filter((member) => member.online).length;
  return (
    <header class="header">
      <div class="header-row">
        <span class="logo">
          <ArrowRightLeft size={20} />
        </span>
        <div class="grow">
          <h1 class="clip">{room.isRoom.value ? "Group room" : host}</h1>
          <p class="meta with-icon">
            <Lock size={12} />
            <span class="clip">
              {room.isRoom.value ? `Hosted by ${host}` : "Encrypted and direct"}
            </span>
          </p>
        </div>
        {status === "open" && (
          <span class={room.isRoom.value ? "wide-only" : undefined}>
            <Badge tone="success">Connected</Badge>
          </span>
        )}
        {room.isRoom.value && (
          <span class="narrow-only">
            <Button
              look="quiet"
              icon={Users}
              label={`People: ${online}`}
              onClick={() => {
                sheet.value = { kind: "people" };
              }}
            >
              {online}
            </Button>
          </span>
        )}
      </div>
      <div role="status">
        {status !== "open" && (
          <div class="banner tone-warning">
            <p class="grow">
              {errorCode === "replaced" ? (
                <strong>This page is open in another tab.</strong>
              ) : (
                <>
                  <strong>
                    {status === "lost" ? "The connection was lost." : "Reconnecting…"}
                  </strong>{" "}
                  Stay on the host’s Wi-Fi. Transfers go on where they stopped.
                </>
              )}
            </p>
            {status === "lost" && <Button onClick={() => room.client.reconnect()}>Retry</Button>}
          </div>
        )}
      </div>
    </header>
  );
}
