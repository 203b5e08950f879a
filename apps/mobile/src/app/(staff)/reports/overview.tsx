export { OverviewScreen as default } from "@/modules/reports/screens/OverviewScreens";
