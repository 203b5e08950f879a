export { TermsScreen as default } from "@/modules/terms/screens/TermsScreen";
