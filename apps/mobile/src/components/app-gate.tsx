import { t } from "@lingui/core/macro";
import { SplashScreen } from "expo-router";
import Unplug from "lucide-react-native/icons/unplug";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { repairApp } from "@/platform/connect-app";
import { startApp, useApp } from "@/stores/app-store";
import { ErrorScreen } from "./error-screen";
import { Button, Spinner } from "./ui/button";
import { EmptyState } from "./ui/empty-state";
import { Notice } from "./ui/notice";

/** Shows the screens once the engine runs, and says why if it does not. */
export function AppGate({ children }: { children: ReactNode }) {
  const { phase, failure, hasStarted } = useApp();

  useEffect(() => {
    startApp();
  }, []);
  useEffect(() => {
    if (phase !== "starting") SplashScreen.hideAsync();
  }, [phase]);

  if (phase === "failed" && failure) {
    const repair = failure.code === "database-damaged" && !hasStarted && repairApp;
    return (
      <ErrorScreen error={failure} retry={startApp}>
        {repair && <Button label={t`Repair`} onPress={() => repair().then(startApp)} />}
      </ErrorScreen>
    );
  }
  const lost = {
    title: t`This window has lost the app`,
    next: t`Start dfs again, and open the address that it prints.`,
  };
  if (phase === "refused" || !hasStarted) {
    return (
      <View role="main" className="flex-1 items-center justify-center bg-page p-5">
        {phase === "starting" ? (
          <Spinner />
        ) : (
          <EmptyState icon={Unplug} title={lost.title} hint={lost.next} />
        )}
      </View>
    );
  }
  return (
    <View className="flex-1 bg-page">
      {phase === "reconnecting" && (
        <View className="p-2">
          <Notice tone="warning" icon={Unplug} {...lost} />
        </View>
      )}
      {children}
    </View>
  );
}
