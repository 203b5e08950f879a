export { TabNavigator as default } from "@/modules/navigation/components/TabNavigator";
