import type { NotificationPermission, SystemNotifications } from "@/device/notifications";

async function doNothing(): Promise<void> {}

/** For the browser, and for Expo Go, where importing expo-notifications throws on Android. */
export function createFakeNotifications(): SystemNotifications {
  let permission: NotificationPermission = "askable";
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = "granted";
    },
    showNotification: doNothing,
    dismissNotifications: doNothing,
    onTap: () => () => undefined,
    startBackgroundPolling: doNothing,
    stopBackgroundPolling: doNothing,
  };
}
