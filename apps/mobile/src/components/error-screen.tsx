import { t } from "@lingui/core/macro";
import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { describeError } from "@/i18n/wording";
import { Button } from "./ui/button";
import { EmptyState } from "./ui/empty-state";

/** Takes the place of a screen that threw, so that the others stay usable. */
export function ErrorScreen({ error, retry, children }: PropsWithChildren<ErrorBoundaryProps>) {
  const { title, next } = describeError(error);
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-5">
      <EmptyState icon={CircleAlert} tone="danger" title={title} hint={next}>
        <Button variant={children ? "outline" : "primary"} label={t`Try again`} onPress={retry} />
        {children}
      </EmptyState>
    </View>
  );
}
