import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

/** Black on white in both themes, with the margin that scanners need. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-xl border border-border bg-white p-5"
    >
      <QRCode value={value} size={200} ecl="M" />
    </View>
  );
}
