export { ReportsTabScreen as default } from "@/modules/reports/screens/OverviewScreens";
