export { ShortageScreen as default } from "@/modules/reports/screens/ShortageScreen";
