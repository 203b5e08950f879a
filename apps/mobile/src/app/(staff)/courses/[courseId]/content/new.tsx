export { NewContentScreen as default } from "@/modules/content/screens/NewContentScreen";
