import { t } from "@lingui/core/macro";
import * as Primitive from "@rn-primitives/alert-dialog";
import { View } from "react-native";
import { createPrompt, usePrompt } from "@/stores/prompt";
import { cn } from "@/theme/classes";
import { Button } from "./button";
import { DIALOG_BOX, DIALOG_LAYER, focusDialog, useDialogFrame } from "./dialog";
import { useOverlay } from "./overlay";
import { Text } from "./text";

interface Confirmation {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the other one. */
  cancel?: string;
  danger?: boolean;
}

const prompt = createPrompt<Confirmation, boolean>(false);

/** Asks before something that cannot be undone. */
export const confirm = prompt.ask;

export function ConfirmHost() {
  const pending = usePrompt(prompt);
  return pending && <ConfirmDialog {...pending} />;
}

function ConfirmDialog({ title, message, action, cancel, danger }: Confirmation) {
  useOverlay();
  const frame = useDialogFrame(400);
  return (
    <Primitive.Root open onOpenChange={() => prompt.answer(false)} style={{ position: "absolute" }}>
      <Primitive.Portal>
        <View className={cn(DIALOG_LAYER, "items-center justify-center")}>
          <Primitive.Content aria-modal onOpenAutoFocus={focusDialog}>
            <View className={DIALOG_BOX} style={frame}>
              <View className="gap-1">
                <Primitive.Title>
                  <Text variant="heading">{title}</Text>
                </Primitive.Title>
                <Primitive.Description>
                  <Text tone="neutral">{message}</Text>
                </Primitive.Description>
              </View>
              <View className="flex-row gap-2.5">
                <Button
                  variant="outline"
                  className="flex-1"
                  label={cancel ?? t`Cancel`}
                  onPress={() => prompt.answer(false)}
                />
                <Button
                  variant={danger ? "danger" : "primary"}
                  className="flex-1"
                  label={action}
                  onPress={() => prompt.answer(true)}
                />
              </View>
            </View>
          </Primitive.Content>
        </View>
      </Primitive.Portal>
    </Primitive.Root>
  );
}
