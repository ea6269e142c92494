import type { PrepareOptions } from "@dfs/core/api/drafts";
import { t } from "@lingui/core/macro";
import { useSelection } from "@/stores/selection-store";
import { useCanCompress, useSendOptions } from "@/stores/sending-store";
import { Group } from "../ui/card";
import { SwitchRow } from "../ui/switch-row";

function change(changed: PrepareOptions): void {
  useSelection.setState(({ options }) => ({ options: { ...options, ...changed } }));
}

export function SendOptions() {
  const { compress, strip } = useSendOptions();
  const canCompress = useCanCompress();
  return (
    <Group>
      {canCompress && (
        <SwitchRow
          title={t`Compress`}
          subtitle={t`Photos to 2048 px, videos to 1080p`}
          value={compress}
          onChange={(on) => change({ compress: on })}
        />
      )}
      <SwitchRow
        title={t`Strip metadata`}
        subtitle={t`Sends copies without location and camera data`}
        value={strip}
        onChange={(on) => change({ strip: on })}
      />
    </Group>
  );
}
