export { AssignmentsScreen as default } from "@/modules/assignments/screens/AssignmentsScreen";
