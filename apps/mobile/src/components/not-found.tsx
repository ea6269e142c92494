import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { Button } from "./ui/button";
import { EmptyState } from "./ui/empty-state";
import { Screen } from "./ui/screen";

export function NotFound() {
  return (
    <Screen title={t`Not found`}>
      <EmptyState
        icon={SearchX}
        title={t`This is no longer here`}
        hint={t`It has ended or was removed.`}
      >
        <Button label={t`Go to Home`} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
