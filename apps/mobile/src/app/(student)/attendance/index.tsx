export { StudentAttendanceScreen as default } from "@/modules/attendance/screens/StudentAttendanceScreen";
