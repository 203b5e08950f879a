export { NewAssignmentScreen as default } from "@/modules/assignments/screens/NewAssignmentScreen";
