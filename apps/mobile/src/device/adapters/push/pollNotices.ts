import { restoreAccount } from "@/api/restoreAccount";
import type { Services } from "@/device/services";

import { createRegistrationStore, fetchMissedNotices } from "./registration";

const MAX_NOTIFICATION_COUNT = 10;

/** The background task: shows a system notification for each notice that has not been delivered. */
export async function pollNotices(services: Services): Promise<void> {
  const { keyValueStore, notifications } = services;
  if ((await notifications.getPermission()) !== "granted") return;
  const account = await restoreAccount(services);
  if (!account) return;

  const store = createRegistrationStore(keyValueStore, account.key);
  const { notices, isBacklog } = await fetchMissedNotices(account.api, store);
  const token = store.read()?.token;
  if (!token || isBacklog) return;
  for (const notice of notices.slice(-MAX_NOTIFICATION_COUNT)) {
    await notifications.showNotification({ token, notice });
  }
}
