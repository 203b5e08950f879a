export { EditContentScreen as default } from "@/modules/content/screens/EditContentScreen";
