export { SetupCodesScreen as default } from "@/modules/imports/screens/SetupCodesScreen";
