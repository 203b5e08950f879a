export { RolloverScreen as default } from "@/modules/terms/screens/RolloverScreen";
