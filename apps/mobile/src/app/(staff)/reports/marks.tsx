export { MarksReportScreen as default } from "@/modules/reports/screens/MarksReportScreen";
