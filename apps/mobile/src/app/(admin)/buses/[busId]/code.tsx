export { BusCodeScreen as default } from "@/modules/transport/screens/BusCodeScreen";
