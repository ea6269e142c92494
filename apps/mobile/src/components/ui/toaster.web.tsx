import { Toaster as BurntToaster } from "burnt/web";

const style = {
  background: "var(--color-text)",
  color: "var(--color-page)",
  border: "none",
  borderRadius: 12,
};

export function Toaster() {
  return <BurntToaster position="top-center" toastOptions={{ style }} />;
}
