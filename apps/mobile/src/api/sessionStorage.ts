import type { KeyValueStore, SecureStore } from "@/device/storage";

import type { Me } from "./schema";

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The signed-in user and their tenant, stored so that the app can start offline. */
export type Profile = Me;

const PROFILE_KEY = "session.profile";

export function getAccountKey({ tenant, user }: Profile): string {
  return `${tenant.id}.${user.id}`;
}

export function readProfile(store: KeyValueStore): Profile | null {
  return JSON.parse(store.getItem(PROFILE_KEY) ?? "null");
}

export function writeProfile(store: KeyValueStore, profile: Profile): void {
  store.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export function removeProfile(store: KeyValueStore): void {
  store.removeItem(PROFILE_KEY);
}

export interface TokenStorage {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  remove(): Promise<void>;
}

/** Both tokens share one entry, so that an interrupted write cannot leave a mismatched pair. */
export function createTokenStorage(store: SecureStore, accountKey: string): TokenStorage {
  const key = `session.tokens.${accountKey}`;
  return {
    read: async () => JSON.parse((await store.getItem(key)) ?? "null"),
    write: ({ accessToken, refreshToken }) =>
      store.setItem(key, JSON.stringify({ accessToken, refreshToken })),
    remove: () => store.removeItem(key),
  };
}
