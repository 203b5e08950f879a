import { createStore, type StoreApi } from "zustand";

import type { Services } from "@/device/services";

import { createPublicClient, getData } from "./client";
import { createConnection, type Connection, type RejectionReason } from "./connection";
import {
  createTokenStorage,
  getAccountKey,
  readProfile,
  removeProfile,
  writeProfile,
  type Profile,
  type Tokens,
} from "./sessionStorage";

/** The signed-in user, their tenant and their connection to its server. */
export interface Account extends Profile, Connection {
  /** `tenantId.userId`: the scope of everything that is stored for this account. */
  key: string;
}

export interface SessionState {
  isRestored: boolean;
  account: Account | null;
  /** Why the server ended the previous session, if it did. */
  rejectionReason: RejectionReason | null;
  /** Loads the stored session without using the network. */
  restore(): Promise<void>;
  start(apiBaseUrl: string, tokens: Tokens): Promise<void>;
  updateProfile(profile: Profile): void;
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export type SessionServices = Pick<Services, "fetch" | "keyValueStore" | "secureStore">;

/** The directory decides a tenant's address; the tenant's own server may know another one. */
function withApiBaseUrl({ user, tenant }: Profile, apiBaseUrl: string): Profile {
  return { user, tenant: { ...tenant, apiBaseUrl } };
}

export function createSessionStore(services: SessionServices): SessionStore {
  const { fetch, keyValueStore, secureStore } = services;

  return createStore<SessionState>((set, get) => {
    function createAccount(profile: Profile, tokens: Tokens): Account {
      const key = getAccountKey(profile);
      const connection = createConnection({
        fetch,
        baseUrl: profile.tenant.apiBaseUrl,
        tokens,
        tokenStorage: createTokenStorage(secureStore, key),
        onRejected: (reason) => void endSession(reason),
      });
      return { ...profile, ...connection, key };
    }

    async function endSession(rejectionReason: RejectionReason | null): Promise<void> {
      const { account } = get();
      if (!account) return;
      account.close();
      removeProfile(keyValueStore);
      set({ account: null, rejectionReason });
      await createTokenStorage(secureStore, account.key).remove();
    }

    return {
      isRestored: false,
      account: null,
      rejectionReason: null,

      async restore() {
        try {
          const profile = readProfile(keyValueStore);
          if (!profile) return;
          const tokens = await createTokenStorage(secureStore, getAccountKey(profile)).read();
          if (tokens) set({ account: createAccount(profile, tokens) });
        } finally {
          // Unreadable storage leads to sign-in rather than to an endless splash screen.
          set({ isRestored: true });
        }
      },

      async start(apiBaseUrl, tokens) {
        const headers = { Authorization: `Bearer ${tokens.accessToken}` };
        const client = createPublicClient(fetch, apiBaseUrl);
        const profile = withApiBaseUrl(await getData(client.GET("/me", { headers })), apiBaseUrl);
        await createTokenStorage(secureStore, getAccountKey(profile)).write(tokens);
        writeProfile(keyValueStore, profile);
        set({ account: createAccount(profile, tokens), rejectionReason: null });
      },

      updateProfile(latestProfile) {
        const { account } = get();
        if (account?.key !== getAccountKey(latestProfile)) return;
        const profile = withApiBaseUrl(latestProfile, account.tenant.apiBaseUrl);
        writeProfile(keyValueStore, profile);
        set({ account: { ...account, ...profile } });
      },

      async signOut() {
        // Signing out works offline too: an unrevoked refresh token expires on the server.
        get()
          .account?.revoke()
          .catch(() => undefined);
        await endSession(null);
      },
    };
  });
}
