export { EditRouteScreen as default } from "@/modules/transport/screens/EditRouteScreen";
