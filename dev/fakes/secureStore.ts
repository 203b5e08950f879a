import type { SecureStore } from "@/device/storage";

const KEY_PREFIX = "dev.secureStore.";

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
