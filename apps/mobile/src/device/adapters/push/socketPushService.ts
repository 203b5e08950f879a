import { focusManager, onlineManager } from "@tanstack/react-query";

import type { Notice } from "@/api/schema";
import type { NoticeDelivery, NoticeHandler, PushAccount, PushService } from "@/device/push";
import type { Services } from "@/device/services";

import { openNoticeSocket } from "./noticeSocket";
import { createRegistrationStore, fetchMissedNotices, recordSeenNotices } from "./registration";

type PushDependencies = Pick<Services, "createId" | "keyValueStore" | "notifications">;

/** Holds the socket while the app is in the foreground, online and has a handler. */
export function createSocketPushService(
  account: PushAccount,
  { createId, keyValueStore, notifications }: PushDependencies,
): PushService {
  const store = createRegistrationStore(keyValueStore, account.key);
  const handlers = new Set<NoticeHandler>();
  let closeSocket: (() => void) | null = null;

  function emitNotice(notice: Notice, delivery: NoticeDelivery): void {
    for (const handler of handlers) handler(notice, delivery);
  }

  async function emitMissedNotices(): Promise<void> {
    const { notices, isBacklog } = await fetchMissedNotices(account.api, store);
    for (const notice of notices) emitNotice(notice, { isBacklog });
  }

  function receiveNotice(notice: Notice): void {
    if (store.read()?.seenIds?.includes(notice.id)) return;
    recordSeenNotices(store, [notice]);
    emitNotice(notice, { isBacklog: false });
  }

  function updateSocket(): void {
    const isActive = focusManager.isFocused() && onlineManager.isOnline();
    if (isActive && handlers.size > 0 && store.read()) {
      closeSocket ??= openNoticeSocket({ account, emitMissedNotices, onNotice: receiveNotice });
    } else {
      closeSocket?.();
      closeSocket = null;
    }
  }

  return {
    async register() {
      const registration = store.read() ?? { token: createId(), seenIds: null };
      store.write(registration);
      updateSocket();
      await notifications.startBackgroundPolling();
      return registration.token;
    },

    onNotice(handler) {
      handlers.add(handler);
      const unsubscribeFromFocus = focusManager.subscribe(() => updateSocket());
      const unsubscribeFromOnline = onlineManager.subscribe(() => updateSocket());
      updateSocket();
      return () => {
        handlers.delete(handler);
        unsubscribeFromFocus();
        unsubscribeFromOnline();
        updateSocket();
      };
    },

    async unregister() {
      store.remove();
      updateSocket();
      await Promise.all([
        notifications.stopBackgroundPolling(),
        notifications.dismissNotifications(),
      ]);
    },
  };
}
