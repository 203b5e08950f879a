export { CourseAssignmentsScreen as default } from "@/modules/assignments/screens/CourseAssignmentsScreen";
