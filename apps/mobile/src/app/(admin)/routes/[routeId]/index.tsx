export { RouteScreen as default } from "@/modules/transport/screens/RouteScreen";
