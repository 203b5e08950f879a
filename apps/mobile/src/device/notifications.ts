import type { Notice } from "@/api/schema";

/** "blocked" means that only the system settings can grant it. */
export type NotificationPermission = "granted" | "askable" | "blocked";

export interface NoticeNotification {
  /** The token of the push registration that received the notice. */
  token: string;
  notice: Notice;
}

/** The system's notification tray, and the background task that fills it. */
export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  showNotification(notification: NoticeNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onTap(handler: (notification: NoticeNotification) => void): () => void;
  startBackgroundPolling(): Promise<void>;
  stopBackgroundPolling(): Promise<void>;
}
