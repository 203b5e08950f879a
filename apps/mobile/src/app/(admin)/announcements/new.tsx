export { NewAnnouncementScreen as default } from "@/modules/notices/screens/NewAnnouncementScreen";
