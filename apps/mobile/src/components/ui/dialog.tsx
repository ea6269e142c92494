import * as Primitive from "@rn-primitives/dialog";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlay } from "./overlay";
import { Text } from "./text";

interface Props {
  title: string;
  message?: string;
  /** Above the title. */
  badge?: ReactNode;
  /** Without it the dialog can only be answered. */
  onClose?: () => void;
  /** Buttons, side by side. Give each `flex-1`. */
  footer?: ReactNode;
  /** False when the content brings its own list, with a height. */
  scroll?: boolean;
  maxWidth?: number;
  children?: ReactNode;
}

/** The size that a dialog may take on this screen. */
export function useDialogFrame(maxWidth: number) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(maxWidth, width - 32),
    maxHeight: height - 2 * Math.max(insets.top, insets.bottom, 16),
  };
}

export const DIALOG_LAYER = "absolute inset-0 bg-scrim web:fixed";
export const DIALOG_BOX = "shrink gap-4 rounded-2xl border border-border bg-page p-5";

/** Open for as long as it is rendered. */
export function Dialog(props: Props) {
  const { title, message, badge, onClose, footer, scroll = true, children } = props;
  useOverlay();
  const frame = useDialogFrame(props.maxWidth ?? 420);
  return (
    <Primitive.Root open onOpenChange={() => onClose?.()} style={styles.anchor}>
      <Primitive.Portal>
        <View className={DIALOG_LAYER}>
          <Primitive.Overlay tabIndex={-1} style={StyleSheet.absoluteFill} />
          <KeyboardAvoidingView behavior="padding" style={styles.centre}>
            {/* The primitive's own responder would swallow scrolling on Android. */}
            <Primitive.Content
              onStartShouldSetResponder={undefined}
              onOpenAutoFocus={focusDialog}
              style={styles.content}
            >
              <View className={DIALOG_BOX} style={frame}>
                {badge}
                <View className="gap-1">
                  <Primitive.Title>
                    <Text variant="heading">{title}</Text>
                  </Primitive.Title>
                  <Primitive.Description style={!message && styles.unused}>
                    <Text tone="neutral">{message}</Text>
                  </Primitive.Description>
                </View>
                {children && scroll ? (
                  <ScrollView keyboardShouldPersistTaps="handled" className="shrink grow-0">
                    <View className="gap-4">{children}</View>
                  </ScrollView>
                ) : (
                  children
                )}
                {footer && <View className="flex-row gap-2.5">{footer}</View>}
              </View>
            </Primitive.Content>
          </KeyboardAvoidingView>
        </View>
      </Primitive.Portal>
    </Primitive.Root>
  );
}

/** A dialog can appear in the middle of typing, so no button may be waiting for a key. */
export function focusDialog(event: Event): void {
  event.preventDefault();
  if (event.target instanceof HTMLElement) event.target.focus();
}

const styles = StyleSheet.create({
  anchor: { position: "absolute" },
  centre: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  content: { flexShrink: 1 },
  unused: { display: "none" },
});
