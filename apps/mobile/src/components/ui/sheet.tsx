import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/use-colors";
import { useOverlay } from "./overlay";
import { Text } from "./text";

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Choices, usually a `Group` of rows. A field belongs in a `Dialog`, which avoids the keyboard. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const name = useId();
  useOverlay(onClose);

  return (
    <Portal name={name}>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          onClose={onClose}
          topInset={insets.top}
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: colors.page }}
          handleIndicatorStyle={{ backgroundColor: colors.outline }}
        >
          <BottomSheetScrollView>
            <View
              className="w-full max-w-170 gap-4 self-center px-5"
              style={{ paddingBottom: insets.bottom + 20 }}
            >
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
