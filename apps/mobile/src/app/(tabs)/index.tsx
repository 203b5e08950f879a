export { HomeHeader as default } from "@/modules/navigation/components/HomeHeader";
