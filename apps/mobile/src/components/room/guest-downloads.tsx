import type { Room } from "@dfs/core/hosting/api";
import { t } from "@lingui/core/macro";
import { useTransfers } from "@/stores/transfers-store";
import { TransferRow } from "../transfer/transfer-row";
import { Section } from "../ui/card";

/** History has the rest. */
const SHOWN = 3;

/** Shows the host of a QR session how far its guests are, and so when it can stop. */
export function GuestDownloads({ room }: { room: Room }) {
  const byId = useTransfers((state) => state.byId);
  const guests = new Set(room.members.filter(({ isHost }) => !isHost).map(({ id }) => id));
  const downloads = Object.values(byId)
    .filter(({ direction, peerId }) => direction === "out" && guests.has(peerId))
    .sort((a, b) => b.startedAt - a.startedAt);
  if (downloads.length === 0) return null;
  return (
    <Section title={t`Latest downloads`}>
      {downloads.slice(0, SHOWN).map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
    </Section>
  );
}
