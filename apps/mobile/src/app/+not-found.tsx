export { NotFoundScreen as default } from "@/modules/navigation/screens/NotFoundScreen";
