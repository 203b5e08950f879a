import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { useStore } from "zustand";

import { useServices } from "@/device/services";

import type { Tenant } from "./schema";
import { createSessionStore, type SessionState, type SessionStore } from "./sessionStore";
import { createTenantStore, type TenantState, type TenantStore } from "./tenantStore";

interface Stores {
  session: SessionStore;
  tenant: TenantStore;
}

const StoresContext = createContext<Stores | null>(null);

/** Provides the session and tenant stores, and restores the stored session. */
export function StoresProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [stores] = useState<Stores>(() => ({
    session: createSessionStore(services),
    tenant: createTenantStore(services.keyValueStore),
  }));

  useEffect(() => {
    void stores.session.getState().restore();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("useStores must be called inside StoresProvider");
  return stores;
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useStores().session, selector);
}

export function useTenantStore<Value>(selector: (state: TenantState) => Value): Value {
  return useStore(useStores().tenant, selector);
}

export function useSelectedTenant(): Tenant | null {
  return useTenantStore((state) => state.tenant);
}
