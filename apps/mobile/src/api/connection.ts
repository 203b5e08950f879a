import createClient from "openapi-fetch";

import type { Fetch } from "@/device/fetch";

import { ApiError, hasErrorCode } from "./ApiError";
import { createPublicClient, getData, type ApiClient } from "./client";
import type { paths } from "./schema";
import { sendRequest } from "./sendRequest";
import type { Tokens, TokenStorage } from "./sessionStorage";

export type RejectionReason = "disabled" | "expired";

/** Authenticated access to the server for one session. */
export interface Connection {
  api: ApiClient;
  getAccessToken(): string;
  /** Rotates the tokens. Concurrent calls share one request. */
  refreshAccessToken(): Promise<void>;
  /** Makes every later call fail without being sent. */
  close(): void;
  /** Ends the session on the server. */
  revoke(): Promise<void>;
}

interface ConnectionOptions {
  fetch: Fetch;
  baseUrl: string;
  tokens: Tokens;
  tokenStorage: TokenStorage;
  /** Called when the server no longer accepts the session. */
  onRejected(reason: RejectionReason): void;
}

function createClosedError(): ApiError {
  return new ApiError({
    kind: "problem",
    status: 401,
    problem: {
      status: 401,
      code: "unauthenticated",
      title: "Sign in to continue.",
      detail: "The request was not sent because its session is closed.",
      fieldErrors: {},
    },
  });
}

export function createConnection(options: ConnectionOptions): Connection {
  const { fetch, baseUrl, tokenStorage, onRejected } = options;
  const publicClient = createPublicClient(fetch, baseUrl);
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw createClosedError();
  }

  function reportRejection(reason: RejectionReason): void {
    if (!isClosed) onRejected(reason);
  }

  async function rotateTokens(): Promise<void> {
    // A background task has its own connection and may have stored newer tokens.
    const { refreshToken } = (await tokenStorage.read()) ?? tokens;
    assertOpen();
    try {
      const rotated = await getData(publicClient.POST("/auth/refresh", { body: { refreshToken } }));
      assertOpen();
      await tokenStorage.write(rotated);
      tokens = rotated;
    } catch (error) {
      if (hasErrorCode(error, "account_disabled")) reportRejection("disabled");
      if (hasErrorCode(error, "unauthenticated")) reportRejection("expired");
      throw error;
    }
  }

  function refreshAccessToken(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendWithAccessToken(request: Request): Promise<Response> {
    assertOpen();
    request.headers.set("Authorization", `Bearer ${tokens.accessToken}`);
    try {
      return await sendRequest(fetch, request);
    } catch (error) {
      if (hasErrorCode(error, "account_disabled")) reportRejection("disabled");
      throw error;
    }
  }

  async function sendWithRefresh(request: Request): Promise<Response> {
    const sentTokens = tokens;
    try {
      return await sendWithAccessToken(request.clone());
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) throw error;
      // A 401 that arrives after a rotation only needs the current access token.
      if (tokens === sentTokens) await refreshAccessToken();
      return sendWithAccessToken(request);
    }
  }

  return {
    api: createClient<paths>({ baseUrl, fetch: sendWithRefresh }),
    getAccessToken: () => tokens.accessToken,
    refreshAccessToken,
    close() {
      isClosed = true;
    },
    async revoke() {
      await publicClient.POST("/auth/logout", { body: { refreshToken: tokens.refreshToken } });
    },
  };
}
