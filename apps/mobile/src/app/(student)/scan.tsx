export { ScanScreen as default } from "@/modules/transport/screens/ScanScreen";
