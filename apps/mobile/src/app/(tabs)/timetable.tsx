export { TimetableScreen as default } from "@/modules/timetable/screens/TimetableScreen";
