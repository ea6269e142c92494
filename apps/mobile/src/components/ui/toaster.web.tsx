import { Toaster as BurntToaster } from "burnt/web";

const style = {
  background: "var(--color-text)",
  color: "var(--color-page)",
  border: "none",
  font: "600 14px/20px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
  borderRadius: 12,
};

/** Below the tallest header, so that Back stays in reach. */
const offset = { top: 76 };

export function Toaster() {
  return (
    <BurntToaster
      position="top-center"
      offset={offset}
      mobileOffset={offset}
      // The library gives the second line a dark grey of its own.
      toastOptions={{ style, descriptionClassName: "text-page!" }}
    />
  );
}
