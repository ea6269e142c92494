/** Phones show toasts natively. */
export function Toaster() {
  return null;
}
