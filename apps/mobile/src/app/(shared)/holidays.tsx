export { HolidaysScreen as default } from "@/modules/holidays/screens/HolidaysScreen";
