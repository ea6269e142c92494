import type { Device } from "@dfs/core/api/devices";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { api } from "@/stores/app-store";
import { Button, IconButton } from "../ui/button";
import { Group } from "../ui/card";
import { confirm } from "../ui/confirm";
import { NameDialog } from "../ui/name-dialog";
import { Row } from "../ui/row";
import { SwitchRow } from "../ui/switch-row";
import { toast } from "../ui/toast";
import { DeviceRow } from "./device-row";

export function PairButton({ device }: { device: Device }) {
  const name = safeText(device.name);
  const [isWaiting, setWaiting] = useState(false);
  const pair = async () => {
    setWaiting(true);
    await api()
      .devices.pair(device.id)
      .finally(() => setWaiting(false));
    toast(t`Paired with ${name}`);
  };
  return (
    <Button
      small
      variant="ghost"
      icon={Link}
      label={isWaiting ? t`Confirm on it` : t`Pair`}
      disabled={!device.online}
      onPress={pair}
    />
  );
}

export function TrustedDevice({ device }: { device: Device }) {
  const [isRenaming, setRenaming] = useState(false);
  const name = safeText(device.name);
  const unpair = async () => {
    const isSure = await confirm({
      title: t`Unpair ${name}?`,
      message: t`Its unfinished transfers are cancelled, and the next one needs a new code. Received files stay.`,
      action: t`Unpair`,
      danger: true,
    });
    if (isSure) await api().devices.unpair(device.id);
  };
  return (
    <>
      <Group>
        <DeviceRow
          device={device}
          card={false}
          actions={
            <>
              <IconButton
                variant="muted"
                icon={Pencil}
                label={t`Rename ${name}`}
                onPress={() => setRenaming(true)}
              />
              <IconButton
                variant="muted"
                icon={Unlink}
                label={t`Unpair ${name}`}
                onPress={unpair}
              />
            </>
          }
        />
        {device.paired ? (
          <SwitchRow
            title={t`One-tap send`}
            subtitle={t`One tap sends to it, and what it sends arrives without asking`}
            value={device.oneTap}
            onChange={(on) => api().devices.setOneTap(device.id, on)}
          />
        ) : (
          <Row
            title={t`Is it your own?`}
            subtitle={device.online ? t`Pair it for one-tap send` : t`Open the app on it to pair`}
            actions={<PairButton device={device} />}
          />
        )}
      </Group>
      {isRenaming && (
        <NameDialog
          title={t`Rename device`}
          name={device.name}
          hint={t`Only you see this name. Leave it empty for the device’s own.`}
          onSave={(typed) => api().devices.rename(device.id, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
