export { DisplaysScreen as default } from "@/modules/transport/screens/DisplaysScreen";
