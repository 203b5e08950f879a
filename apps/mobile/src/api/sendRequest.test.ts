import { createProblem } from "@test/fakeServer";

import type { Fetch } from "@/device/fetch";

import { REQUEST_TIMEOUT_MS, sendRequest } from "./sendRequest";

const URL = "https://riverside.example/home";

const fetchUntilAborted: Fetch = (_request, init) =>
  new Promise((_resolve, reject) => {
    init?.signal?.addEventListener("abort", () => reject(new Error("Aborted")));
  });

function receiveResponse(response: Response) {
  return sendRequest(async () => response, new Request(URL));
}

afterEach(() => jest.useRealTimers());

test("a problem document gives its code, title and field errors", async () => {
  const fieldErrors = { email: "Already in use." };

  await expect(
    receiveResponse(createProblem(422, "duplicate_email", "That email is taken.", { fieldErrors })),
  ).rejects.toMatchObject({
    kind: "problem",
    code: "duplicate_email",
    message: "That email is taken.",
    fieldErrors,
  });
});

test.each([
  [409, false],
  [422, false],
  [429, true],
  [503, true],
])("a problem with status %i has isRetryable %s", async (status, isRetryable) => {
  await expect(
    receiveResponse(createProblem(status, "internal_error", "Failed.")),
  ).rejects.toMatchObject({
    isRetryable,
  });
});

test.each([200, 401, 502])("an HTML page with status %i is a network failure", async (status) => {
  const page = new Response("<html>Wi-Fi login</html>", {
    status,
    headers: { "Content-Type": "text/html; charset=utf-8" },
  });

  await expect(receiveResponse(page)).rejects.toMatchObject({ kind: "network", isRetryable: true });
});

test("a truncated JSON body is a network failure", async () => {
  const response = new Response('{"items":[{"id"', {
    headers: { "Content-Type": "application/json" },
  });

  await expect(receiveResponse(response)).rejects.toMatchObject({
    kind: "network",
    isRetryable: true,
  });
});

test("a file shorter than its Content-Length is a network failure", async () => {
  const response = new Response(new Uint8Array(3), {
    headers: { "Content-Type": "image/jpeg", "Content-Length": "4" },
  });

  await expect(receiveResponse(response)).rejects.toMatchObject({ kind: "network" });
});

test("a complete file keeps its bytes", async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  const headers = { "Content-Type": "image/jpeg", "Content-Length": "4" };

  const response = await receiveResponse(new Response(bytes, { headers }));

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes);
});

test("a rejected fetch is a network failure", async () => {
  const fetch = () => Promise.reject(new Error("Connection refused"));

  await expect(sendRequest(fetch, new Request(URL))).rejects.toMatchObject({ kind: "network" });
});

test("a request without an answer times out", async () => {
  jest.useFakeTimers();
  const response = sendRequest(fetchUntilAborted, new Request(URL));

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(response).rejects.toMatchObject({ kind: "timeout", isRetryable: true });
});

test("the caller's abort is not reported as a failure of the network", async () => {
  const controller = new AbortController();
  const response = sendRequest(fetchUntilAborted, new Request(URL, { signal: controller.signal }));

  controller.abort();

  await expect(response).rejects.toThrow("Aborted");
});
