import "@/theme/global.css";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { PortalHost } from "@rn-primitives/portal";
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppGate } from "@/components/app-gate";
import { ErrorScreen } from "@/components/error-screen";
import { LibraryRoot } from "@/components/library-root";
import { PickerHost } from "@/components/pickers/pickers";
import { QuestionHost } from "@/components/questions/question-host";
import { RoomEndings } from "@/components/room/room-endings";
import { DropZone } from "@/components/send/drop-zone";
import { SendingHost } from "@/components/send/sending-host";
import { EndingToasts } from "@/components/transfer/ending-toasts";
import { ConfirmHost } from "@/components/ui/confirm";
import { Underlay } from "@/components/ui/overlay";
import { Toaster } from "@/components/ui/toaster";
import { useColors } from "@/theme/use-colors";

export const ErrorBoundary = ErrorScreen;

export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ErrorScreen };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { page, card, border } = useColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card, border },
  };
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <I18nProvider i18n={i18n}>
        <ThemeProvider value={theme}>
          <KeyboardProvider>
            <AppGate>
              <Underlay>
                <Stack screenOptions={{ headerShown: false }} />
              </Underlay>
              <EndingToasts />
              <RoomEndings />
              <LibraryRoot />
              <DropZone />
              <PickerHost />
              <SendingHost />
              <QuestionHost />
              <ConfirmHost />
            </AppGate>
            <PortalHost />
            <Toaster />
            <StatusBar style="auto" />
          </KeyboardProvider>
        </ThemeProvider>
      </I18nProvider>
    </GestureHandlerRootView>
  );
}
