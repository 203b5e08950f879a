export { ScreenStack as default } from "@/modules/navigation/components/ScreenStack";
