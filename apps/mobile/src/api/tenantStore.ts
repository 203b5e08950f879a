import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { KeyValueStore } from "@/device/storage";

import type { Tenant } from "./schema";

export interface TenantState {
  /** The institution chosen on this device. It outlives sessions. */
  tenant: Tenant | null;
  selectTenant(tenant: Tenant): void;
}

export type TenantStore = StoreApi<TenantState>;

export function createTenantStore(keyValueStore: KeyValueStore): TenantStore {
  return createStore<TenantState>()(
    persist((set) => ({ tenant: null, selectTenant: (tenant) => set({ tenant }) }), {
      name: "tenant",
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
