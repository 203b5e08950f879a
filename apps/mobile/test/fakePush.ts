import type { Notice } from "@/api/schema";
import type {
  NoticeNotification,
  NotificationPermission,
  SystemNotifications,
} from "@/device/notifications";
import type { NoticeHandler, PushService } from "@/device/push";

export const PUSH_TOKEN = "push-token";

/** The return types are inferred, so that tests can reach the controls of each fake. */
export function createFakePushService() {
  const handlers = new Set<NoticeHandler>();
  const service = {
    register: jest.fn(async () => PUSH_TOKEN),
    onNotice(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    unregister: jest.fn(async () => undefined),
  } satisfies PushService;

  function emitNotice(notice: Notice, isBacklog = false): void {
    for (const handler of handlers) handler(notice, { isBacklog });
  }

  return { ...service, emitNotice };
}

export function createFakeNotifications(launchTap?: NoticeNotification) {
  return {
    getPermission: jest.fn(async (): Promise<NotificationPermission> => "granted"),
    requestPermission: jest.fn(async () => undefined),
    showNotification: jest.fn(async (_notification: NoticeNotification) => undefined),
    dismissNotifications: jest.fn(async () => undefined),
    onTap(handler) {
      if (launchTap) handler(launchTap);
      return () => undefined;
    },
    startBackgroundPolling: jest.fn(async () => undefined),
    stopBackgroundPolling: jest.fn(async () => undefined),
  } satisfies SystemNotifications;
}
