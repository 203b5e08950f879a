export { AllCoursesScreen as default } from "@/modules/courses/screens/AllCoursesScreen";
