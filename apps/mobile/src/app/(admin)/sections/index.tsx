export { SectionsScreen as default } from "@/modules/sections/screens/SectionsScreen";
