import createClient, { type Client } from "openapi-fetch";

import type { paths } from "../../apps/mobile/src/api/schema";

export type ApiClient = Client<paths>;

type ApiResult = { data?: unknown; error?: unknown; response: Response };

/** The JSON body of `POST Path`. */
export type PostBody<Path extends keyof paths> = paths[Path] extends {
  post: { requestBody: { content: { "application/json": infer Body } } };
}
  ? Body
  : never;

export function createApiClient(baseUrl: string, accessToken?: string): ApiClient {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return createClient<paths>({ baseUrl, headers });
}

/** Returns the body of a successful response, and throws on any other. */
export async function getData<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<NonNullable<Result["data"]>> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as NonNullable<Result["data"]>;
}
