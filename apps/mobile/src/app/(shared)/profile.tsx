export { ProfileScreen as default } from "@/modules/auth/screens/ProfileScreen";
