import { createSessionStore, type Account, type SessionServices } from "./sessionStore";

/** Loads the stored account for code that runs outside the React tree, such as a background task. */
export async function restoreAccount(services: SessionServices): Promise<Account | null> {
  const store = createSessionStore(services);
  await store.getState().restore();
  return store.getState().account;
}
