import createClient, { type Client } from "openapi-fetch";

import type { Fetch } from "@/device/fetch";

import type { paths } from "./schema";
import { sendRequest } from "./sendRequest";

/** A typed client whose calls reject with `ApiError` instead of returning `error`. */
export type ApiClient = Client<paths>;

/** Creates a client for the endpoints that need no access token. */
export function createPublicClient(fetch: Fetch, baseUrl: string): ApiClient {
  return createClient<paths>({ baseUrl, fetch: (request) => sendRequest(fetch, request) });
}

/** Resolves with the response body of an `ApiClient` call. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  // Failures reject, so a resolved call always has its `data`.
  return (await call).data as Data;
}
