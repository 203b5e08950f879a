export { UnmarkedScreen as default } from "@/modules/reports/screens/UnmarkedScreen";
