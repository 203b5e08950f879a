export { BusScreen as default } from "@/modules/transport/screens/BusScreen";
