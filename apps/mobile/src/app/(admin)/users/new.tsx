export { NewUserScreen as default } from "@/modules/users/screens/NewUserScreen";
