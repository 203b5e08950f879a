export { ReorderContentScreen as default } from "@/modules/content/screens/ReorderContentScreen";
