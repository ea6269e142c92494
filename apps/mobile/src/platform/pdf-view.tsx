import Pdf from "react-native-pdf";

export interface PdfViewProps {
  uri: string;
  title: string;
  onError: () => void;
}

export function PdfView({ uri, onError }: PdfViewProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={{ flex: 1 }} />;
}
