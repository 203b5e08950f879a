export { AssignmentScreen as default } from "@/modules/assignments/screens/AssignmentScreen";
