import { randomUUID } from "node:crypto";

import type { Clock } from "@/device/clock";
import type { Services } from "@/device/services";
import type { KeyValueStore, SecureStore } from "@/device/storage";

import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakePhotoPicker, createInMemoryFileStore } from "./fakePhotos";
import { createFakeNotifications, createFakePushService } from "./fakePush";
import { createFakeScanner } from "./fakeScanner";
import type { FakeServer } from "./fakeServer";
import { createInMemoryDatabase } from "./inMemoryDatabase";

/** Monday 09:30 in Asia/Kolkata, and still Sunday on the device. */
export const TEST_INSTANT = "2027-01-11T04:00:00Z";

interface FakeClock extends Clock {
  set(instant: Date | string): void;
}

function createFakeClock(): FakeClock {
  let timestamp = Date.parse(TEST_INSTANT);
  return {
    now: () => new Date(timestamp),
    set(instant) {
      timestamp = new Date(instant).getTime();
    },
  };
}

function createInMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

function createInMemorySecureStore(): SecureStore {
  const store = createInMemoryKeyValueStore();
  return {
    getItem: async (key) => store.getItem(key),
    setItem: async (key, value) => store.setItem(key, value),
    removeItem: async (key) => store.removeItem(key),
  };
}

/** The return type is inferred, so that tests can reach the controls of each fake. */
export function createTestServices(server: FakeServer) {
  return {
    cacheFiles: createInMemoryFileStore(),
    clock: createFakeClock(),
    createId: (): string => randomUUID(),
    createPushService: createFakePushService,
    database: createInMemoryDatabase(),
    DateTimePicker: FakeDateTimePicker,
    directoryUrl: "https://directory.example",
    documentFiles: createInMemoryFileStore(),
    fetch: server.fetch,
    fileSharing: { shareSpreadsheet: jest.fn(), deleteSharedFiles: jest.fn() },
    documentPicker: { pickDocument: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    keyValueStore: createInMemoryKeyValueStore(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    openSettings: jest.fn(),
    photoPicker: createFakePhotoPicker(),
    scanner: createFakeScanner(),
    secureStore: createInMemorySecureStore(),
    textSharing: { copyText: jest.fn(), shareText: jest.fn() },
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
