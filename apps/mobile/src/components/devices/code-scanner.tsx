import { t } from "@lingui/core/macro";
import { CameraView } from "expo-camera";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "@/platform/haptics";
import { CameraGate } from "../camera-gate";
import { Button } from "../ui/button";

export interface CodeScannerProps {
  /** Called once for each scan. */
  onCode: (text: string) => void;
  busy: boolean;
}

export function CodeScanner({ onCode, busy }: CodeScannerProps) {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return (
      <Button
        icon={ScanLine}
        label={t`Scan a code`}
        disabled={busy}
        onPress={() => setOpen(true)}
      />
    );
  const finish = (text: string) => {
    setOpen(false);
    haptics.success();
    onCode(text);
  };
  return (
    <CameraGate hint={t`Allow it in Settings to scan codes, or use the field below.`}>
      <Viewfinder onCode={finish} />
      <Button variant="outline" label={t`Stop scanning`} onPress={() => setOpen(false)} />
    </CameraGate>
  );
}

function Viewfinder({ onCode }: Pick<CodeScannerProps, "onCode">) {
  // The camera reports the same code for every frame.
  const hasFound = useRef(false);
  const found = ({ data }: { data: string }) => {
    if (!hasFound.current) onCode(data);
    hasFound.current = true;
  };
  return (
    <View
      accessible
      aria-label={t`Camera. Point it at the code.`}
      className="aspect-square w-full max-w-96 items-center justify-center self-center overflow-hidden rounded-2xl bg-black"
    >
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={found}
      />
      <View className="h-3/5 w-3/5 rounded-2xl border-2 border-white" />
    </View>
  );
}
