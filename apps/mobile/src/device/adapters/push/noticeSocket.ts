import type { Notice, SocketMessage } from "@/api/schema";
import type { PushAccount } from "@/device/push";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

interface NoticeSocketOptions {
  account: PushAccount;
  /** Runs on each connection. If it rejects, the socket reconnects and it runs again. */
  emitMissedNotices(): Promise<void>;
  onNotice(notice: Notice): void;
}

/** The jitter spreads the reconnections of all devices after a server restart. */
function getBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a connection open, reconnecting with backoff. Returns the function that closes it. */
export function openNoticeSocket({
  account,
  emitMissedNotices,
  onNotice,
}: NoticeSocketOptions): () => void {
  const url = `${account.apiBaseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/notices/socket`;
  let activeSocket: WebSocket | null = null;
  /** The idle timeout while connected, and the backoff delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = null;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(socket: WebSocket): void {
    if (socket !== activeSocket) return;
    closeSocket();
    restartTimer(openSocket, getBackoffMs(failureCount++));
  }

  function handleMessage(socket: WebSocket, message: SocketMessage): void {
    if (socket !== activeSocket) return;
    restartTimer(() => scheduleReconnect(socket), IDLE_TIMEOUT_MS);
    if (message.type === "notice") onNotice(message.notice);
    if (message.type === "ready") {
      emitMissedNotices().then(
        () => (failureCount = 0),
        () => scheduleReconnect(socket),
      );
    }
  }

  async function handleClose(socket: WebSocket, code: number): Promise<void> {
    if (socket === activeSocket && code === UNAUTHENTICATED_CLOSE_CODE) {
      // A refused refresh signs the user out. After any other failure the next attempt repeats it.
      await account.refreshAccessToken().catch(() => undefined);
    }
    scheduleReconnect(socket);
  }

  function openSocket(): void {
    const socket = new WebSocket(url);
    activeSocket = socket;
    restartTimer(() => scheduleReconnect(socket), IDLE_TIMEOUT_MS);
    socket.addEventListener("open", () =>
      socket.send(JSON.stringify({ accessToken: account.getAccessToken() })),
    );
    socket.addEventListener("message", ({ data }) => handleMessage(socket, JSON.parse(data)));
    socket.addEventListener("close", ({ code }) => void handleClose(socket, code));
  }

  openSocket();
  return closeSocket;
}
