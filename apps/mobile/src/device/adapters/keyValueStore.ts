import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore } from "../storage";

export function createDeviceKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => void storage.remove(key),
  };
}
