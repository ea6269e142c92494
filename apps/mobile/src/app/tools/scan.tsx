export { DocumentScanner as default } from "@/components/tools/document-scanner";
