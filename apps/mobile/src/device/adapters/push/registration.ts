import { getData, type ApiClient } from "@/api/client";
import type { Notice } from "@/api/schema";
import type { KeyValueStore } from "@/device/storage";

const CATCH_UP_PAGE_SIZE = 50;
/** Larger than the page, so that an id is forgotten only after it has left the page. */
const MAX_SEEN_ID_COUNT = 200;

/** The state that the running app and the background task share. */
interface Registration {
  token: string;
  /** The notices already delivered, latest first. Null until the first catch-up. */
  seenIds: string[] | null;
}

interface RegistrationStore {
  read(): Registration | null;
  write(registration: Registration): void;
  remove(): void;
}

export function createRegistrationStore(
  keyValueStore: KeyValueStore,
  accountKey: string,
): RegistrationStore {
  const key = `push.${accountKey}`;
  return {
    read: () => JSON.parse(keyValueStore.getItem(key) ?? "null") as Registration | null,
    write: (registration) => keyValueStore.setItem(key, JSON.stringify(registration)),
    remove: () => keyValueStore.removeItem(key),
  };
}

/** Records `notices` as delivered. Does nothing before the first catch-up. */
export function recordSeenNotices(store: RegistrationStore, notices: Notice[]): void {
  const registration = store.read();
  if (!registration?.seenIds) return;
  const ids = new Set([...notices.map((notice) => notice.id), ...registration.seenIds]);
  store.write({ ...registration, seenIds: [...ids].slice(0, MAX_SEEN_ID_COUNT) });
}

/**
 * Returns the unread notices not delivered yet, oldest first, and records them as delivered.
 * It compares ids, not times, because notices can commit out of order.
 */
export async function fetchMissedNotices(
  api: ApiClient,
  store: RegistrationStore,
): Promise<{ notices: Notice[]; isBacklog: boolean }> {
  const { items } = await getData(
    api.GET("/notices", { params: { query: { limit: CATCH_UP_PAGE_SIZE } } }),
  );
  const registration = store.read();
  if (!registration) return { notices: [], isBacklog: false };

  const seenIds = registration.seenIds ?? [];
  store.write({ ...registration, seenIds });
  recordSeenNotices(store, items);
  return {
    notices: items.filter((notice) => !notice.read && !seenIds.includes(notice.id)).reverse(),
    isBacklog: registration.seenIds === null,
  };
}
