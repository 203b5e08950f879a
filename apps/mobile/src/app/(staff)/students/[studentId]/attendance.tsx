export { StaffStudentAttendanceScreen as default } from "@/modules/attendance/screens/StaffStudentAttendanceScreen";
