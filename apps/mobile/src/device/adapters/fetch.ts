import type { Fetch } from "../fetch";

export const systemFetch: Fetch = (request, init) => fetch(request, init);
