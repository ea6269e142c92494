import { X } from "lucide-preact";
import type { ComponentChildren } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";
import { Button } from "./button";

interface SheetProps {
  title: string;
  isWide?: boolean;
  onClose(): void;
  footer?: ComponentChildren;
  children: ComponentChildren;
}

/** A bottom sheet on a phone and a dialog on a wide screen. */
export function Sheet({ title, isWide, onClose, footer, children }: SheetProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing, unlike removing, gives the focus back.
    return () => element?.close();
  }, []);
  return (
    // biome-ignore lint/a11y/useKeyWithClickEvents: Escape is the key for a click on the scrim
    <dialog
      ref={dialog}
      class={isWide ? "sheet wide" : "sheet"}
      aria-label={title}
      onCancel={onClose}
      onClick={(event) => event.target === dialog.current && onClose()}
    >
      <div class="sheet-head">
        <h2 class="clip">{title}</h2>
        <Button look="quiet" icon={X} label="Close" onClick={onClose} />
      </div>
      <div class="sheet-body">{children}</div>
      {footer && <div class="sheet-foot">{footer}</div>}
    </dialog>
  );
}
