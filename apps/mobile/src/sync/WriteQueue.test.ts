import {
  buildCreateWrite,
  buildDeleteWrite,
  buildRenameWrite,
  createNetworkError,
  createProblemError,
  openQueue,
  reconnectQueue,
  setUpQueue,
} from "@test/syncHarness";

import { ApiError } from "@/api/ApiError";

const MINUTE_MS = 60_000;

afterEach(() => jest.useRealTimers());

describe("online", () => {
  test("a write resolves with the server's result", async () => {
    const { queue } = await setUpQueue({ isOnline: true });

    const outcome = await queue.submit(buildRenameWrite("a", "First"));

    expect(outcome).toEqual({ status: "saved", data: { updatedAt: "v1" } });
    expect(queue.writes).toEqual([]);
  });

  test("a write is stored before it is sent", async () => {
    const { queue, database, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockImplementation(() =>
      database.getAllAsync("SELECT kind FROM pending_writes", []),
    );

    const outcome = await queue.submit(buildRenameWrite("a", "First"));

    expect(outcome).toEqual({ status: "saved", data: [{ kind: "section.update" }] });
  });

  test("a rejection goes to the form and leaves no stored write", async () => {
    const { queue, database, transport, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockRejectedValue(createProblemError(422, "slot_overlap"));

    const outcome = await queue.submit(buildRenameWrite("a", "First"));
    await queue.flush();

    expect(outcome).toMatchObject({ status: "rejected", error: { code: "slot_overlap" } });
    expect((await openQueue(database, transport)).writes).toEqual([]);
  });

  test("a write behind one in flight waits for its own result", async () => {
    const { queue } = await setUpQueue({ isOnline: true });

    const outcomes = await Promise.all([
      queue.submit(buildRenameWrite("a", "First")),
      queue.submit(buildRenameWrite("a", "Second")),
    ]);

    expect(outcomes.map((outcome) => outcome.status)).toEqual(["saved", "saved"]);
  });

  test("deleting a record that is already gone succeeds", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockRejectedValue(createProblemError(404, "not_found"));

    expect(await queue.submit(buildDeleteWrite("a"))).toMatchObject({ status: "saved" });
  });
});

describe("retries", () => {
  test("time spent offline uses no attempts", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: false });

    expect(await queue.submit(buildRenameWrite("a", "First"))).toEqual({ status: "queued" });
    await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE_MS);

    expect(sendRequest).not.toHaveBeenCalled();
    expect(queue.writes).toMatchObject([{ status: "waiting", attempts: 0 }]);
  });

  test("the attempt that reveals a lost connection is not counted", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockRejectedValue(createNetworkError());
    await queue.submit(buildRenameWrite("a", "First"));

    await queue.setOnline(false);

    expect(queue.writes).toMatchObject([{ attempts: 0 }]);
  });

  test("reconnecting sends without waiting for the backoff", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockRejectedValueOnce(createNetworkError());
    await queue.submit(buildRenameWrite("a", "First"));
    await queue.setOnline(false);

    await reconnectQueue(queue);

    expect(queue.writes).toEqual([]);
  });

  test("backoff is 1, 5 and then 30 minutes, up to 10 attempts", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: true });
    const startMs = Date.now();
    const attemptMinutes: number[] = [];
    sendRequest.mockImplementation(async () => {
      attemptMinutes.push((Date.now() - startMs) / MINUTE_MS);
      throw createNetworkError();
    });

    await queue.submit(buildRenameWrite("a", "First"));
    await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE_MS);

    expect(attemptMinutes).toEqual([0, 1, 6, 36, 66, 96, 126, 156, 186, 216]);
    expect(queue.writes).toMatchObject([{ status: "failed", attempts: 10 }]);
  });

  test.each([
    ["a network failure", createNetworkError(), 2],
    ["a timeout", new ApiError({ kind: "timeout" }), 2],
    ["status 429", createProblemError(429, "rate_limited"), 2],
    ["status 500", createProblemError(500, "internal_error"), 2],
    ["status 403", createProblemError(403, "forbidden"), 1],
    ["status 409", createProblemError(409, "version_conflict"), 1],
    ["status 422", createProblemError(422, "slot_overlap"), 1],
  ])("only transient failures are retried: %s", async (_name, error, expectedRequestCount) => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: false });
    sendRequest.mockRejectedValueOnce(error);
    await queue.submit(buildRenameWrite("a", "First"));

    await reconnectQueue(queue);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(sendRequest).toHaveBeenCalledTimes(expectedRequestCount);
  });

  test("a retry after a restart repeats the same key and payload", async () => {
    const { queue, database, transport, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockRejectedValueOnce(createNetworkError());
    await queue.submit(buildRenameWrite("a", "First"));
    queue.stop();

    await reconnectQueue(await openQueue(database, transport));

    expect(sendRequest.mock.calls[1]).toEqual(sendRequest.mock.calls[0]);
  });
});

describe("order", () => {
  test("a second offline edit is based on the version that the first returned", async () => {
    const { queue, getSentBodies } = await setUpQueue({ isOnline: false });
    await queue.submit(buildRenameWrite("a", "First", "v0"));
    await queue.submit(buildRenameWrite("a", "Second", "v0"));

    await reconnectQueue(queue);

    expect(getSentBodies()).toEqual([
      { name: "First", baseUpdatedAt: "v0" },
      { name: "Second", baseUpdatedAt: "v1" },
    ]);
  });

  test("a delete of a queued create carries the created version in its query", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: false });
    await queue.submit(buildCreateWrite("a", "First"));
    await queue.submit(buildDeleteWrite("a", ""));

    await reconnectQueue(queue);

    expect(sendRequest.mock.calls[1][0].params.query).toEqual({ baseUpdatedAt: "v1" });
  });

  test("a failed write holds back its record's later writes and no others", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: false });
    sendRequest.mockRejectedValueOnce(createProblemError(403, "forbidden"));
    await queue.submit(buildRenameWrite("a", "First"));
    await queue.submit(buildRenameWrite("a", "Second"));
    await queue.submit(buildRenameWrite("b", "Unrelated"));

    await reconnectQueue(queue);

    expect(queue.writes).toMatchObject([
      { status: "failed", description: { body: { name: "First" } } },
      { status: "waiting", description: { body: { name: "Second" } } },
    ]);
  });

  test("queued writes of different records reach the server one after another", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: false });
    const events: string[] = [];
    sendRequest.mockImplementation(async ({ method }) => {
      events.push(`${method} sent`);
      await new Promise((resolve) => setTimeout(resolve, 100));
      events.push(`${method} answered`);
    });
    await queue.submit(buildDeleteWrite("a"));
    await queue.submit(buildCreateWrite("b", "Same name as a"));

    await queue.setOnline(true);
    await jest.advanceTimersByTimeAsync(200);

    expect(events).toEqual(["delete sent", "delete answered", "post sent", "post answered"]);
  });

  test("a write that names a queued create waits for it", async () => {
    const { queue, sendRequest } = await setUpQueue({ isOnline: false });
    sendRequest.mockRejectedValueOnce(createNetworkError());
    await queue.submit(buildCreateWrite("a", "First"));
    await queue.submit({ ...buildCreateWrite("b", "Dependant"), body: { sectionId: "a" } });

    await reconnectQueue(queue);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe("accounts", () => {
  test("one user's writes are neither shown to nor sent as another", async () => {
    const { queue, database, transport, sendRequest } = await setUpQueue({ isOnline: false });
    await queue.submit(buildRenameWrite("a", "First"));

    const otherQueue = await openQueue(database, transport, "tenant.user-b");
    await reconnectQueue(otherQueue);

    expect(otherQueue.writes).toEqual([]);
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test("an expired session keeps the write and uses no attempt", async () => {
    const { queue, database, transport, sendRequest } = await setUpQueue({ isOnline: true });
    sendRequest.mockRejectedValue(createProblemError(401, "unauthenticated"));

    await queue.submit(buildRenameWrite("a", "First"));

    const { writes } = await openQueue(database, transport);
    expect(writes).toMatchObject([{ status: "waiting", attempts: 0 }]);
  });
});
