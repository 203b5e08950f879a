export { EditSlotScreen as default } from "@/modules/timetable/screens/EditSlotScreen";
