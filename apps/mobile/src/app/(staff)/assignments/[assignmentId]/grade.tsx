export { GradingScreen as default } from "@/modules/assignments/screens/GradingScreen";
