import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { api } from "@/stores/app-store";
import { useNearby } from "@/stores/nearby-store";
import { PLATFORM_ICON } from "../icons";
import { Icon, IconTile } from "../ui/icon";
import { NameDialog } from "../ui/name-dialog";
import { Row } from "../ui/row";

export function DeviceCard() {
  const self = useNearby((nearby) => nearby.self);
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <Row
        card
        leading={<IconTile round icon={PLATFORM_ICON[self.platform]} tone="accent" size={56} />}
        title={safeText(self.name)}
        subtitle={t`Change the name that others see`}
        trailing={<Icon as={Pencil} color="secondary" />}
        onPress={() => setRenaming(true)}
      />
      {isRenaming && (
        <NameDialog
          title={t`Rename this device`}
          label={t`Device name`}
          name={self.name}
          onSave={(name) => api().devices.renameSelf(name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
