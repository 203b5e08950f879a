export { SetPasswordScreen as default } from "@/modules/auth/screens/SetPasswordScreen";
