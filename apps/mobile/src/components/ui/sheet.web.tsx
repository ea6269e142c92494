import { t } from "@lingui/core/macro";
import { Button } from "./button";
import { Dialog } from "./dialog";
import type { SheetProps } from "./sheet";

/** A mouse does not swipe, so the window shows a dialog. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const close = <Button variant="outline" className="flex-1" label={t`Close`} onPress={onClose} />;
  return (
    <Dialog title={title} onClose={onClose} footer={close}>
      {children}
    </Dialog>
  );
}
