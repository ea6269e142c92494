import { Redirect } from "expo-router";

/** Scanning needs a phone's camera. */
export function DocumentScanner() {
  return <Redirect href="/tools" />;
}
