export { CourseDetailScreen as default } from "@/modules/content/screens/CourseDetailScreen";
