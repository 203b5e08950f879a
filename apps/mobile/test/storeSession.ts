import type { User } from "@/api/schema";
import { createTokenStorage, getAccountKey, writeProfile } from "@/api/sessionStorage";
import type { SessionServices } from "@/api/sessionStore";
import { createTenantStore } from "@/api/tenantStore";

import { createTokens, findTenant } from "./fixtures";

/** Leaves the device as an earlier sign-in of `user` would have. */
export async function storeSession(services: SessionServices, user: User): Promise<void> {
  const profile = { user, tenant: findTenant(user) };
  createTenantStore(services.keyValueStore).getState().selectTenant(profile.tenant);
  writeProfile(services.keyValueStore, profile);
  await createTokenStorage(services.secureStore, getAccountKey(profile)).write(createTokens(user));
}
