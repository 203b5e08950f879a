export { TransportScreen as default } from "@/modules/transport/screens/TransportScreen";
