import type { BrowserContext, Page, Route, WebSocketRoute } from "@playwright/test";

import { getEnvironment } from "./environment";

// Playwright's setOffline also blocks the app's own files, which a phone has locally. These
// functions block only the API, and override navigator.onLine in a way that survives a reload.
const OFFLINE_STORAGE_KEY = "e2e.isOffline";

const offlineContexts = new WeakSet<BrowserContext>();
const socketsByContext = new WeakMap<BrowserContext, WebSocketRoute[]>();

export function isApiUrl(url: URL): boolean {
  return url.host === new URL(getEnvironment().serverUrl).host;
}

function abortRequest(route: Route): Promise<void> {
  return route.abort("internetdisconnected");
}

/** Prepares `context` for `goOffline`. Must run before its first navigation. */
export async function installNetworkControl(context: BrowserContext): Promise<void> {
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, "onLine", { get: () => localStorage.getItem(key) !== "true" });
  }, OFFLINE_STORAGE_KEY);

  const sockets: WebSocketRoute[] = [];
  socketsByContext.set(context, sockets);
  await context.routeWebSocket(isApiUrl, async (socket) => {
    if (offlineContexts.has(context)) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
}

async function reportConnectivity(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate(
    ({ key, value }) => {
      localStorage.setItem(key, String(value));
      window.dispatchEvent(new Event(value ? "offline" : "online"));
      // NetInfo listens to the Network Information API in Chromium.
      const { connection } = navigator as Navigator & { connection: EventTarget };
      connection.dispatchEvent(new Event("change"));
    },
    { key: OFFLINE_STORAGE_KEY, value: isOffline },
  );
}

export async function goOffline(page: Page): Promise<void> {
  const context = page.context();
  offlineContexts.add(context);
  await context.route(isApiUrl, abortRequest);
  await reportConnectivity(page, true);
  for (const socket of socketsByContext.get(context)?.splice(0) ?? []) await socket.close();
}

export async function goOnline(page: Page): Promise<void> {
  const context = page.context();
  offlineContexts.delete(context);
  await context.unroute(isApiUrl, abortRequest);
  await reportConnectivity(page, false);
}
