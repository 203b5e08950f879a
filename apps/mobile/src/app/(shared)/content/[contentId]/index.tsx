export { ContentItemScreen as default } from "@/modules/content/screens/ContentItemScreen";
