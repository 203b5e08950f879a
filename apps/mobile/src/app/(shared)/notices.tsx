export { NoticesScreen as default } from "@/modules/notices/screens/NoticesScreen";
