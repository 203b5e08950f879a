import { createTestServices } from "@test/createTestServices";
import { createFakeServer, createProblem, type FakeServer } from "@test/fakeServer";
import { createTokens, faculty, riverside, student } from "@test/fixtures";
import { storeSession } from "@test/storeSession";

import { restoreAccount } from "./restoreAccount";
import { createSessionStore } from "./sessionStore";

const ROTATED_TOKENS = { accessToken: "access-rotated", refreshToken: "refresh-rotated" };

const rejectToken = () => createProblem(401, "unauthenticated", "Sign in to continue.");
const rejectDisabled = () => createProblem(403, "account_disabled", "This account is disabled.");

async function startSignedIn() {
  const server = createFakeServer();
  const services = createTestServices(server);
  await storeSession(services, student);
  const store = createSessionStore(services);
  await store.getState().restore();
  return { server, services, store, api: store.getState().account!.api };
}

function expireAccessToken(server: FakeServer) {
  server.respond("post", "/auth/refresh", ROTATED_TOKENS);
  server.respond("get", "/me", ({ headers }) =>
    headers.get("Authorization") === `Bearer ${ROTATED_TOKENS.accessToken}`
      ? { user: student, tenant: riverside }
      : rejectToken(),
  );
}

describe("token refresh", () => {
  test("ten parallel 401s cause one refresh", async () => {
    const { server, api } = await startSignedIn();
    expireAccessToken(server);

    await Promise.all(Array.from({ length: 10 }, () => api.GET("/me")));

    expect(server.getRequests("post", "/auth/refresh")).toHaveLength(1);
  });

  test("a 401 that arrives after the refresh causes no second one", async () => {
    const { server, api } = await startSignedIn();
    expireAccessToken(server);
    let deliverLateResponse = () => {};
    const lateResponse = new Promise<Response>((resolve) => {
      deliverLateResponse = () => resolve(rejectToken());
    });
    const respond = jest.fn().mockReturnValueOnce(lateResponse);
    server.respond("get", "/health", respond);
    const slowCall = api.GET("/health");
    await api.GET("/me");

    deliverLateResponse();
    await slowCall;

    expect(server.getRequests("post", "/auth/refresh")).toHaveLength(1);
  });

  test("the repeated request has the original body", async () => {
    const { server, api } = await startSignedIn();
    server.respond("post", "/auth/change-password", jest.fn().mockReturnValueOnce(rejectToken()));
    const body = { currentPassword: "old password", newPassword: "new password" };

    await api.POST("/auth/change-password", { body });

    const requests = server.getRequests("post", "/auth/change-password");
    expect(requests.map((request) => request.body)).toEqual([body, body]);
  });

  test("rotated tokens survive a restart", async () => {
    const { server, services, api } = await startSignedIn();
    expireAccessToken(server);

    await api.GET("/me");

    expect((await restoreAccount(services))?.getAccessToken()).toBe(ROTATED_TOKENS.accessToken);
  });

  test("an app that is terminated during a refresh stays signed in", async () => {
    const { server, services, api } = await startSignedIn();
    expireAccessToken(server);
    let accountAfterRestart;
    server.respond("post", "/auth/refresh", async () => {
      accountAfterRestart = await restoreAccount(services);
      return ROTATED_TOKENS;
    });

    await api.GET("/me");

    expect(accountAfterRestart).toMatchObject({ user: student });
  });

  test("a refresh uses the token that a background task stored", async () => {
    const { server, services, api } = await startSignedIn();
    expireAccessToken(server);
    await (await restoreAccount(services))?.refreshAccessToken();

    await api.GET("/me");

    const lastRefresh = server.getRequests("post", "/auth/refresh").at(-1);
    expect(lastRefresh?.body).toEqual({ refreshToken: ROTATED_TOKENS.refreshToken });
  });

  test.each([
    ["a network failure", () => Promise.reject(new Error("Connection reset"))],
    ["a server error", () => createProblem(503, "service_unavailable", "Try again.")],
    ["a proxy's 401", () => new Response("Log in to the Wi-Fi", { status: 401 })],
  ])("%s during a refresh signs nobody out", async (_name, respond) => {
    const { server, store, api } = await startSignedIn();
    expireAccessToken(server);
    server.respond("post", "/auth/refresh", respond);

    await expect(api.GET("/me")).rejects.toMatchObject({ isRetryable: true });

    expect(store.getState().account?.user).toEqual(student);
  });

  test("a rejected refresh token ends the session", async () => {
    const { server, store, api } = await startSignedIn();
    expireAccessToken(server);
    server.respond("post", "/auth/refresh", rejectToken);

    await expect(api.GET("/me")).rejects.toMatchObject({ code: "unauthenticated" });

    expect(store.getState()).toMatchObject({ account: null, rejectionReason: "expired" });
  });
});

describe("ending a session", () => {
  test("a disabled user is signed out on their next request", async () => {
    const { server, store, api } = await startSignedIn();
    server.respond("get", "/me", rejectDisabled);

    await expect(api.GET("/me")).rejects.toMatchObject({ code: "account_disabled" });

    expect(store.getState()).toMatchObject({ account: null, rejectionReason: "disabled" });
  });

  test("signing out revokes the refresh token", async () => {
    const { server, store } = await startSignedIn();
    const revokedToken = new Promise((resolve) =>
      server.respond("post", "/auth/logout", ({ body }) => void resolve(body.refreshToken)),
    );

    await store.getState().signOut();

    expect(await revokedToken).toBe(createTokens(student).refreshToken);
  });

  test("signing out works offline", async () => {
    const { server, services, store } = await startSignedIn();
    server.setReachable(false);

    await store.getState().signOut();

    expect(await restoreAccount(services)).toBeNull();
  });

  test("the previous user's client sends nothing after another user signs in", async () => {
    const { server, store, api } = await startSignedIn();
    await store.getState().signOut();
    await store.getState().start(riverside.apiBaseUrl, createTokens(faculty));

    await expect(api.GET("/health")).rejects.toMatchObject({ code: "unauthenticated" });

    expect(server.getRequests("get", "/health")).toEqual([]);
    expect(store.getState().account?.user).toEqual(faculty);
  });
});
