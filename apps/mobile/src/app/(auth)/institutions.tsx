export { InstitutionPickerScreen as default } from "@/modules/tenants/screens/InstitutionPickerScreen";
