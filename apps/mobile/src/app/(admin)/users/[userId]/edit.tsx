export { EditUserScreen as default } from "@/modules/users/screens/EditUserScreen";
