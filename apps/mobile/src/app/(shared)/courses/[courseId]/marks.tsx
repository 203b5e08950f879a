export { CourseMarksScreen as default } from "@/modules/assignments/screens/CourseMarksScreen";
