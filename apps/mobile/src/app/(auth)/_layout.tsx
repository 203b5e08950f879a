export { AuthNavigator as default } from "@/modules/navigation/components/AuthNavigator";
