export { SectionMembersScreen as default } from "@/modules/users/screens/SectionMembersScreen";
