export { ImportsScreen as default } from "@/modules/imports/screens/ImportsScreen";
