import type { Connection } from "@/api/connection";
import type { Notice } from "@/api/schema";

export interface NoticeDelivery {
  /** True for a notice that already existed when this device registered. */
  isBacklog: boolean;
}

export type NoticeHandler = (notice: Notice, delivery: NoticeDelivery) => void;

/** Delivers one account's notices to this device. */
export interface PushService {
  /** Starts delivery. Returns the registration's token, which is the same until `unregister`. */
  register(): Promise<string>;
  /** Calls `handler` for each new notice while the app runs. Returns the unsubscribe function. */
  onNotice(handler: NoticeHandler): () => void;
  /** Stops delivery, also while the app is closed, and removes the notifications shown. */
  unregister(): Promise<void>;
}

export interface PushAccount extends Pick<
  Connection,
  "api" | "getAccessToken" | "refreshAccessToken"
> {
  key: string;
  apiBaseUrl: string;
}
