export { MarkAttendanceScreen as default } from "@/modules/attendance/screens/MarkAttendanceScreen";
