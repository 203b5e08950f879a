export { RoutesScreen as default } from "@/modules/transport/screens/RoutesScreen";
