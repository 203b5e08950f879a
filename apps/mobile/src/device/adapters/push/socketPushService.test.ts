import { focusManager } from "@tanstack/react-query";
import { createTestServices } from "@test/createTestServices";
import { createFakeServer } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { createNotice } from "@test/noticeFixtures";
import { storeSession } from "@test/storeSession";

import { restoreAccount } from "@/api/restoreAccount";
import type { Notice, SocketMessage } from "@/api/schema";

import { pollNotices } from "./pollNotices";
import { createSocketPushService } from "./socketPushService";

let sockets: FakeSocket[] = [];
let unsubscribe: () => void;

class FakeSocket {
  readonly send = jest.fn();
  readonly close = jest.fn();
  private readonly listeners = new Map<string, (event: object) => void>();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  addEventListener(type: string, listener: (event: object) => void) {
    this.listeners.set(type, listener);
  }

  async emitEvent(type: string, event: object = {}) {
    this.listeners.get(type)?.(event);
    await jest.advanceTimersByTimeAsync(0);
  }

  emitMessage(message: SocketMessage) {
    return this.emitEvent("message", { data: JSON.stringify(message) });
  }
}

function getLatestSocket() {
  return sockets.at(-1)!;
}

async function connectService(existingNotices: Notice[] = []) {
  const server = createFakeServer();
  const setServerNotices = (items: Notice[]) =>
    server.respond("get", "/notices", { items, nextCursor: null });
  setServerNotices(existingNotices);
  const services = createTestServices(server);
  await storeSession(services, student);
  const account = (await restoreAccount(services))!;
  const refreshAccessToken = jest.fn(async () => undefined);
  const pushAccount = { ...account, refreshAccessToken, apiBaseUrl: "https://college.example" };
  const service = createSocketPushService(pushAccount, services);
  const handler = jest.fn();
  unsubscribe = service.onNotice(handler);
  const token = await service.register();
  await getLatestSocket().emitEvent("open");
  await getLatestSocket().emitMessage({ type: "ready" });
  return { account: pushAccount, handler, server, service, services, setServerNotices, token };
}

async function reconnectSocket(closeCode = 1006) {
  await getLatestSocket().emitEvent("close", { code: closeCode });
  await jest.advanceTimersByTimeAsync(1000);
  await getLatestSocket().emitMessage({ type: "ready" });
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  globalThis.WebSocket = FakeSocket as unknown as typeof WebSocket;
});

afterEach(() => {
  unsubscribe();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

describe("createSocketPushService", () => {
  test("sends the access token in the first message and not in the URL", async () => {
    const { account } = await connectService();

    expect(getLatestSocket().url).toBe("wss://college.example/notices/socket");
    expect(getLatestSocket().send.mock.calls).toEqual([
      [JSON.stringify({ accessToken: account.getAccessToken() })],
    ]);
  });

  test("reports notices that existed before the registration as backlog", async () => {
    const { handler } = await connectService([createNotice()]);

    expect(handler.mock.calls).toEqual([[createNotice(), { isBacklog: true }]]);
  });

  test("catches up on a missed notice, also one older than a delivered notice", async () => {
    const { handler, setServerNotices } = await connectService();
    const delivered = createNotice({ id: "delivered" });
    const missed = createNotice({ id: "missed", createdAt: "2027-01-11T03:59:00Z" });
    await getLatestSocket().emitMessage({ type: "notice", notice: delivered });
    setServerNotices([delivered, missed]);

    await reconnectSocket();

    expect(handler.mock.calls.map(([notice]) => notice.id)).toEqual(["delivered", "missed"]);
  });

  test("reconnects when the catch-up request fails", async () => {
    const { server } = await connectService();
    server.setReachable(false);

    await reconnectSocket();
    await jest.advanceTimersByTimeAsync(2000);

    expect(sockets).toHaveLength(3);
  });

  test("waits longer after each failed connection", async () => {
    await connectService();
    for (const delayMs of [1000, 2000, 4000]) {
      await getLatestSocket().emitEvent("close", { code: 1006 });
      await jest.advanceTimersByTimeAsync(delayMs);
    }

    await getLatestSocket().emitEvent("close", { code: 1006 });
    await jest.advanceTimersByTimeAsync(3900);

    expect(sockets).toHaveLength(4);
  });

  test("reconnects when heartbeats stop", async () => {
    await connectService();

    await jest.advanceTimersByTimeAsync(61_000);

    expect(sockets).toHaveLength(2);
  });

  test("refreshes the access token after close code 4401", async () => {
    const { account } = await connectService();

    await reconnectSocket(4401);

    expect(account.refreshAccessToken).toHaveBeenCalledTimes(1);
  });

  test("closes the socket while the app is in the background", async () => {
    await connectService();

    focusManager.setFocused(false);

    expect(getLatestSocket().close).toHaveBeenCalled();
  });

  test("unregister closes the socket, stops polling and clears the tray", async () => {
    const { service, services } = await connectService();

    await service.unregister();

    expect(getLatestSocket().close).toHaveBeenCalled();
    expect(services.notifications.stopBackgroundPolling).toHaveBeenCalled();
    expect(services.notifications.dismissNotifications).toHaveBeenCalled();
  });
});

describe("pollNotices", () => {
  test("shows each new unread notice once", async () => {
    const { services, setServerNotices, token } = await connectService();
    setServerNotices([createNotice(), createNotice({ id: "read", read: true })]);

    await pollNotices(services);
    await pollNotices(services);

    expect(services.notifications.showNotification.mock.calls).toEqual([
      [{ token, notice: createNotice() }],
    ]);
  });

  test("leaves a notice for the app while the permission is missing", async () => {
    const { handler, services, setServerNotices } = await connectService();
    services.notifications.getPermission.mockResolvedValue("blocked");
    setServerNotices([createNotice()]);

    await pollNotices(services);
    await reconnectSocket();

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
