export { RegisterScreen as default } from "@/modules/reports/screens/RegisterScreen";
