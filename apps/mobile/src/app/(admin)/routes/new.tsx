export { NewRouteScreen as default } from "@/modules/transport/screens/NewRouteScreen";
