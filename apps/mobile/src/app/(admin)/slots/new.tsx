export { NewSlotScreen as default } from "@/modules/timetable/screens/NewSlotScreen";
