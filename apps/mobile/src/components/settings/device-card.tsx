import { LIMITS } from "@dfs/core/limits";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { api } from "@/stores/app-store";
import { useNearby } from "@/stores/nearby-store";
import { PLATFORM_ICON } from "../icons";
import { Button, usePress } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { Field } from "../ui/field";
import { Icon, IconTile } from "../ui/icon";
import { Row } from "../ui/row";

export function DeviceCard() {
  const self = useNearby((nearby) => nearby.self);
  const [name, setName] = useState<string | null>(null);
  const isBlank = !name?.trim();
  const close = () => setName(null);
  const { press: save, busy } = usePress(
    () => name && !isBlank && api().devices.renameSelf(name).then(close),
  );
  const shown = safeText(self.name);
  return (
    <>
      <Row
        card
        leading={<IconTile round icon={PLATFORM_ICON[self.platform]} tone="accent" size={56} />}
        title={shown}
        subtitle={t`The name that nearby devices see`}
        label={t`Rename ${shown}`}
        trailing={<Icon as={Pencil} color="secondary" />}
        onPress={() => setName(self.name)}
      />
      {name !== null && (
        <Dialog
          title={t`Rename this device`}
          onClose={close}
          footer={
            <>
              <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={close} />
              <Button
                className="flex-1"
                label={t`Save`}
                busy={busy}
                disabled={isBlank}
                onPress={save}
              />
            </>
          }
        >
          <Field
            label={t`Device name`}
            autoFocus
            maxLength={LIMITS.deviceNameLength}
            value={name}
            error={isBlank ? t`Enter a name.` : null}
            onChangeText={setName}
            onSubmitEditing={save}
          />
        </Dialog>
      )}
    </>
  );
}
