import type { Services } from "@/device/services";

/** The bus that this device shows, while it is a display. */
export interface DisplayBus {
  apiBaseUrl: string;
  busId: string;
  busNumber: string;
}

type Stores = Pick<Services, "keyValueStore" | "secureStore">;

// The bus is stored apart from the token because it must be readable synchronously at startup,
// and because the iOS keychain outlives an uninstall.
const BUS_KEY = "display.bus";
const TOKEN_KEY = "display.token";

export function readDisplayBus({ keyValueStore }: Stores): DisplayBus | null {
  return JSON.parse(keyValueStore.getItem(BUS_KEY) ?? "null");
}

export function readDisplayToken({ secureStore }: Stores): Promise<string | null> {
  return secureStore.getItem(TOKEN_KEY);
}

export async function writeDisplay(stores: Stores, bus: DisplayBus, token: string): Promise<void> {
  await stores.secureStore.setItem(TOKEN_KEY, token);
  stores.keyValueStore.setItem(BUS_KEY, JSON.stringify(bus));
}

export async function removeDisplay(stores: Stores): Promise<void> {
  await stores.secureStore.removeItem(TOKEN_KEY);
  stores.keyValueStore.removeItem(BUS_KEY);
}
