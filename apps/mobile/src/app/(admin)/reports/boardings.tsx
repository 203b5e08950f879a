export { BoardingsReportScreen as default } from "@/modules/reports/screens/BoardingsReportScreen";
