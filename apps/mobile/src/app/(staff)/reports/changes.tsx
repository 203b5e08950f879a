export { ChangesScreen as default } from "@/modules/reports/screens/ChangesScreen";
