import type { CodeScannerProps } from "./code-scanner";

/** On a computer, links are pasted. */
export function CodeScanner(_props: CodeScannerProps) {
  return null;
}
