import type { ClientPathsWithMethod, MethodResponse } from "openapi-fetch";

import type { ErrorCode } from "@/api/ApiError";
import type { ApiClient } from "@/api/client";
import type { Problem } from "@/api/schema";
import type { Fetch } from "@/device/fetch";

import { createTokens, findTenant, findUserByToken, PASSWORD, tenants, users } from "./fixtures";

type Method = "get" | "post" | "put" | "patch" | "delete";
type Path<M extends Method> = ClientPathsWithMethod<ApiClient, M>;
type Body<M extends Method, P extends Path<M>> = MethodResponse<ApiClient, M, P>;

interface ReceivedRequest {
  url: URL;
  headers: Headers;
  params: Record<string, string>;
  query: Record<string, string>;
  /** The parsed JSON body; undefined for other content types. */
  // oxlint-disable-next-line typescript/no-explicit-any -- its type depends on the route
  body: any;
}

/** `undefined` answers 204. */
type Reply<Data> = Data | Response | undefined;
type Responder<Data> = (request: ReceivedRequest) => Reply<Data> | Promise<Reply<Data>>;

export interface FakeServer {
  fetch: Fetch;
  /** Sets the response of a route, replacing any earlier one. */
  respond<M extends Method, P extends Path<M>>(
    method: M,
    path: P,
    response: NoInfer<Body<M, P> | Responder<Body<M, P>>>,
  ): void;
  getRequests<M extends Method>(method: M, path: Path<M>): ReceivedRequest[];
  /** While unreachable, every request fails as it would without a network. */
  setReachable(isReachable: boolean): void;
}

export function createProblem(
  status: number,
  code: ErrorCode,
  title: string,
  extensions: Partial<Problem> = {},
): Response {
  return new Response(JSON.stringify({ status, code, title, detail: title, ...extensions }), {
    status,
    headers: { "Content-Type": "application/problem+json" },
  });
}

function toResponse(reply: unknown): Response {
  if (reply instanceof Response) return reply;
  if (reply === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(reply), { headers: { "Content-Type": "application/json" } });
}

/** Returns the path parameters, or null when `pathname` does not match `template`. */
function matchPath(template: string, pathname: string): Record<string, string> | null {
  const pattern = new RegExp(`^${template.replaceAll(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  const match = pattern.exec(pathname);
  return match && { ...match.groups };
}

function addAccountRoutes(server: FakeServer): void {
  const rejectToken = (): Response => createProblem(401, "unauthenticated", "Sign in to continue.");

  server.respond("get", "/tenants", { items: tenants, nextCursor: null });
  server.respond("post", "/auth/logout", () => undefined);
  server.respond("post", "/auth/login", ({ body }) => {
    const user = users.find(
      ({ tenantId, email }) => tenantId === body.tenantId && email === body.email,
    );
    if (!user) {
      return createProblem(401, "account_not_found", "Account not found at this institution.");
    }
    if (body.password !== PASSWORD) {
      return createProblem(401, "invalid_credentials", "Wrong email or password.");
    }
    return { ...createTokens(user), user };
  });
  server.respond("post", "/auth/refresh", ({ body }) => {
    const user = findUserByToken(body.refreshToken);
    return user ? createTokens(user) : rejectToken();
  });
  server.respond("get", "/me", ({ headers }) => {
    const user = findUserByToken(headers.get("Authorization") ?? "");
    return user ? { user, tenant: findTenant(user) } : rejectToken();
  });
}

/** Serves the directory and sign-in for two tenants. Tests add the other routes that they need. */
export function createFakeServer(): FakeServer {
  const routes = new Map<string, { method: string; path: string; response: unknown }>();
  const log: { method: string; path: string; request: ReceivedRequest }[] = [];
  let isReachable = true;

  const server: FakeServer = {
    async fetch(request) {
      if (!isReachable) throw new Error("Network request failed");
      const url = new URL(request.url);
      const method = request.method.toLowerCase();
      const candidates = [...routes.values()].filter((route) => route.method === method);
      const route =
        candidates.find(({ path }) => path === url.pathname) ??
        candidates.find(({ path }) => matchPath(path, url.pathname));
      const isJson = request.headers.get("Content-Type") === "application/json";
      const received: ReceivedRequest = {
        url,
        headers: request.headers,
        params: (route && matchPath(route.path, url.pathname)) ?? {},
        query: Object.fromEntries(url.searchParams),
        body: isJson ? await request.json() : undefined,
      };
      log.push({ method, path: route?.path ?? url.pathname, request: received });

      if (!route) return createProblem(404, "not_found", `No response for ${url.pathname}`);
      const { response } = route;
      return toResponse(typeof response === "function" ? await response(received) : response);
    },
    respond(method, path, response) {
      routes.set(`${method} ${String(path)}`, { method, path: String(path), response });
    },
    getRequests: (method, path) =>
      log
        .filter((entry) => entry.method === method && entry.path === path)
        .map((entry) => entry.request),
    setReachable(value) {
      isReachable = value;
    },
  };
  addAccountRoutes(server);
  return server;
}
