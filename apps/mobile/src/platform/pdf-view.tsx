import { Platform } from "react-native";
import Pdf from "react-native-pdf";

export interface PdfViewProps {
  uri: string;
  title: string;
  onError: () => void;
}

export function PdfView({ uri, onError }: PdfViewProps) {
  // On iOS the library decodes the path twice, and crashes on the `%` of a name like `50%.pdf`.
  const source = { uri: Platform.OS === "ios" ? uri.replaceAll("%25", "%2525") : uri };
  return <Pdf source={source} trustAllCerts={false} onError={onError} style={{ flex: 1 }} />;
}
