export { CourseAttendanceScreen as default } from "@/modules/attendance/screens/CourseAttendanceScreen";
