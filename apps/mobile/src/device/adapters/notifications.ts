import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";

import type { NoticeNotification, SystemNotifications } from "../notifications";

const CHANNEL_ID = "notices";
const POLLING_TASK_NAME = "poll-notices";
const MIN_POLLING_INTERVAL_MINUTES = 15;

/** Android shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "Notices",
    importance: AndroidImportance.HIGH,
  });
}

/** Must run at module scope: the system starts the task without mounting any component. */
export function definePollingTask(poll: () => Promise<void>): void {
  defineTask(POLLING_TASK_NAME, () =>
    poll().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const deviceNotifications: SystemNotifications = {
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "askable" : "blocked";
  },

  async requestPermission() {
    await createChannel();
    await requestPermissionsAsync();
  },

  async showNotification(notification) {
    const { id, title, body } = notification.notice;
    await createChannel();
    await scheduleNotificationAsync({
      identifier: id,
      // One string, because iOS stores `data` as a property list, which cannot hold null.
      content: { title, body, sound: true, data: { json: JSON.stringify(notification) } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissNotifications: dismissAllNotificationsAsync,

  onTap(handler) {
    const handleResponse = (response: NotificationResponse | null): void => {
      const json = response?.notification.request.content.data?.json;
      if (typeof json !== "string") return;
      clearLastNotificationResponse();
      handler(JSON.parse(json) as NoticeNotification);
    };
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  startBackgroundPolling: () =>
    registerTaskAsync(POLLING_TASK_NAME, { minimumInterval: MIN_POLLING_INTERVAL_MINUTES }),

  stopBackgroundPolling: () => unregisterTaskAsync(POLLING_TASK_NAME),
};
