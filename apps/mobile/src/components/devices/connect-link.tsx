import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { Button } from "../ui/button";

/** Beside a list of nearby devices: the way to one that is not in it. */
export function ConnectLink() {
  return (
    <Button
      small
      variant="link"
      icon={Plus}
      label={t`Connect`}
      onPress={() => router.push("/connect")}
    />
  );
}
