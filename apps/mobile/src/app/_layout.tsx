export { RootNavigator as default } from "@/modules/navigation/components/RootNavigator";
export { CrashScreen as ErrorBoundary } from "@/modules/navigation/screens/CrashScreen";

/** Puts the tabs under a screen that is opened from a link, so that Back has a destination. */
export const unstable_settings = { anchor: "(tabs)" };
