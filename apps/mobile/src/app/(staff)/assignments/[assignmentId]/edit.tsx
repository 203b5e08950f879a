export { EditAssignmentScreen as default } from "@/modules/assignments/screens/EditAssignmentScreen";
