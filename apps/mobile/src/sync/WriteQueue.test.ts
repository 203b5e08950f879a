import {
  buildCreateWrite,
  buildDeleteWrite,
  buildRenameWrite,
  createNetworkError,
  createProblemError,
  openMigratedDatabase,
  openQueue,
} from "@test/syncHarness";

import { ApiError } from "@/api/ApiError";
import type { WriteDescription } from "@/sync/write";
import type { WriteQueue } from "@/sync/WriteQueue";

const MINUTE_MS = 60_000;

async function setUp({ isOnline }: { isOnline: boolean }) {
  const database = await openMigratedDatabase();
  jest.useFakeTimers();
  const sendRequest = jest.fn().mockResolvedValue({ updatedAt: "v1" });
  const photos = { upload: jest.fn(), deleteFile: jest.fn() };
  const transport = { sendRequest, photos };
  const queue = await openQueue(database, transport);
  await queue.setOnline(isOnline);
  const getSentBodies = () => sendRequest.mock.calls.map(([request]) => request.body);
  return { database, transport, queue, sendRequest, photos, getSentBodies };
}

async function reconnect(queue: WriteQueue) {
  await queue.setOnline(true);
  await queue.flush();
}

afterEach(() => jest.useRealTimers());

describe("online", () => {
  test("a write resolves with the server's result", async () => {
    const { queue } = await setUp({ isOnline: true });

    const outcome = await queue.submit(buildRenameWrite("a", "First"));

    expect(outcome).toEqual({ status: "saved", data: { updatedAt: "v1" } });
    expect(queue.writes).toEqual([]);
  });

  test("a write is stored before it is sent", async () => {
    const { queue, database, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockImplementation(() =>
      database.getAllAsync("SELECT kind FROM pending_writes", []),
    );

    const outcome = await queue.submit(buildRenameWrite("a", "First"));

    expect(outcome).toEqual({ status: "saved", data: [{ kind: "section.update" }] });
  });

  test("a rejection goes to the form and leaves no stored write", async () => {
    const { queue, database, transport, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValue(createProblemError(422, "slot_overlap"));

    const outcome = await queue.submit(buildRenameWrite("a", "First"));
    await queue.flush();

    expect(outcome).toMatchObject({ status: "rejected", error: { code: "slot_overlap" } });
    expect((await openQueue(database, transport)).writes).toEqual([]);
  });

  test("a write behind one in flight waits for its own result", async () => {
    const { queue } = await setUp({ isOnline: true });

    const outcomes = await Promise.all([
      queue.submit(buildRenameWrite("a", "First")),
      queue.submit(buildRenameWrite("a", "Second")),
    ]);

    expect(outcomes.map((outcome) => outcome.status)).toEqual(["saved", "saved"]);
  });

  test("deleting a record that is already gone succeeds", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValue(createProblemError(404, "not_found"));

    expect(await queue.submit(buildDeleteWrite("a"))).toMatchObject({ status: "saved" });
  });
});

describe("retries", () => {
  test("time spent offline uses no attempts", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: false });

    expect(await queue.submit(buildRenameWrite("a", "First"))).toEqual({ status: "queued" });
    await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE_MS);

    expect(sendRequest).not.toHaveBeenCalled();
    expect(queue.writes).toMatchObject([{ status: "waiting", attempts: 0 }]);
  });

  test("the attempt that reveals a lost connection is not counted", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValue(createNetworkError());
    await queue.submit(buildRenameWrite("a", "First"));

    await queue.setOnline(false);

    expect(queue.writes).toMatchObject([{ attempts: 0 }]);
  });

  test("reconnecting sends without waiting for the backoff", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValueOnce(createNetworkError());
    await queue.submit(buildRenameWrite("a", "First"));
    await queue.setOnline(false);

    await reconnect(queue);

    expect(queue.writes).toEqual([]);
  });

  test("backoff is 1, 5 and then 30 minutes, up to 10 attempts", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: true });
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
    const { queue, sendRequest } = await setUp({ isOnline: false });
    sendRequest.mockRejectedValueOnce(error);
    await queue.submit(buildRenameWrite("a", "First"));

    await reconnect(queue);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(sendRequest).toHaveBeenCalledTimes(expectedRequestCount);
  });

  test("a retry after a restart repeats the same key and payload", async () => {
    const { queue, database, transport, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValueOnce(createNetworkError());
    await queue.submit(buildRenameWrite("a", "First"));
    queue.stop();

    await reconnect(await openQueue(database, transport));

    expect(sendRequest.mock.calls[1]).toEqual(sendRequest.mock.calls[0]);
  });
});

describe("order", () => {
  test("a second offline edit is based on the version that the first returned", async () => {
    const { queue, getSentBodies } = await setUp({ isOnline: false });
    await queue.submit(buildRenameWrite("a", "First", "v0"));
    await queue.submit(buildRenameWrite("a", "Second", "v0"));

    await reconnect(queue);

    expect(getSentBodies()).toEqual([
      { name: "First", baseUpdatedAt: "v0" },
      { name: "Second", baseUpdatedAt: "v1" },
    ]);
  });

  test("a delete of a queued create carries the created version in its query", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: false });
    await queue.submit(buildCreateWrite("a", "First"));
    await queue.submit(buildDeleteWrite("a", ""));

    await reconnect(queue);

    expect(sendRequest.mock.calls[1][0].params.query).toEqual({ baseUpdatedAt: "v1" });
  });

  test("a failed write holds back its record's later writes and no others", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: false });
    sendRequest.mockRejectedValueOnce(createProblemError(403, "forbidden"));
    await queue.submit(buildRenameWrite("a", "First"));
    await queue.submit(buildRenameWrite("a", "Second"));
    await queue.submit(buildRenameWrite("b", "Unrelated"));

    await reconnect(queue);

    expect(queue.writes).toMatchObject([
      { status: "failed", description: { body: { name: "First" } } },
      { status: "waiting", description: { body: { name: "Second" } } },
    ]);
  });

  test("a write that names a queued create waits for it", async () => {
    const { queue, sendRequest } = await setUp({ isOnline: false });
    sendRequest.mockRejectedValueOnce(createNetworkError());
    await queue.submit(buildCreateWrite("a", "First"));
    await queue.submit({ ...buildCreateWrite("b", "Dependant"), body: { sectionId: "a" } });

    await reconnect(queue);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe("failed writes", () => {
  async function setUpFailedWrite(error: ApiError, overrides: Partial<WriteDescription> = {}) {
    const context = await setUp({ isOnline: false });
    context.sendRequest.mockRejectedValueOnce(error);
    await context.queue.submit({ ...buildRenameWrite("a", "Mine"), ...overrides });
    await reconnect(context.queue);
    return { ...context, writeId: context.queue.writes[0]!.id };
  }
  const conflict = createProblemError(409, "version_conflict");

  test("a rejected write keeps its values and reason across a restart", async () => {
    const { database, transport } = await setUpFailedWrite(
      createProblemError(403, "forbidden", "No."),
    );

    expect((await openQueue(database, transport)).writes).toMatchObject([
      { status: "failed", error: { title: "No." }, description: { fields: [{ value: "Mine" }] } },
    ]);
  });

  test("a conflict cannot be retried", async () => {
    const { queue, writeId } = await setUpFailedWrite(conflict);

    await queue.retry(writeId);
    await queue.flush();

    expect(queue.writes).toMatchObject([
      { status: "failed", error: { title: "Changed elsewhere." } },
    ]);
  });

  test("reapplying a conflict sends a new request on the reviewed version", async () => {
    const { queue, writeId, sendRequest, getSentBodies } = await setUpFailedWrite(conflict);

    await queue.reapply(writeId, "v7");
    await queue.flush();

    expect(getSentBodies()[1]).toEqual({ name: "Mine", baseUpdatedAt: "v7" });
    expect(sendRequest.mock.calls[1][1]).not.toBe(sendRequest.mock.calls[0][1]);
  });

  test("confirming sends a new request with the confirmation", async () => {
    const confirmation = { code: "forbidden", label: "Submit late", body: { confirmLate: true } };
    const { queue, writeId, sendRequest, getSentBodies } = await setUpFailedWrite(
      createProblemError(422, "forbidden"),
      { confirmation },
    );

    await queue.confirm(writeId);
    await queue.flush();

    expect(getSentBodies()[1]).toMatchObject({ name: "Mine", confirmLate: true });
    expect(sendRequest.mock.calls[1][1]).not.toBe(sendRequest.mock.calls[0][1]);
  });

  test("discarding releases the writes behind it", async () => {
    const { queue, writeId } = await setUpFailedWrite(conflict);
    await queue.submit(buildRenameWrite("a", "Later"));

    await queue.discard(writeId);
    await queue.flush();

    expect(queue.writes).toEqual([]);
  });

  test("a write of the whole record replaces the failed one", async () => {
    const { queue } = await setUpFailedWrite(conflict);

    const outcome = await queue.submit({ ...buildRenameWrite("a", "Again"), replacesFailed: true });

    expect(outcome.status).toBe("saved");
    expect(queue.writes).toEqual([]);
  });
});

describe("accounts", () => {
  test("one user's writes are neither shown to nor sent as another", async () => {
    const { queue, database, transport, sendRequest } = await setUp({ isOnline: false });
    await queue.submit(buildRenameWrite("a", "First"));

    const otherQueue = await openQueue(database, transport, "tenant.user-b");
    await reconnect(otherQueue);

    expect(otherQueue.writes).toEqual([]);
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test("an expired session keeps the write and uses no attempt", async () => {
    const { queue, database, transport, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValue(createProblemError(401, "unauthenticated"));

    await queue.submit(buildRenameWrite("a", "First"));

    const { writes } = await openQueue(database, transport);
    expect(writes).toMatchObject([{ status: "waiting", attempts: 0 }]);
  });
});

describe("photos", () => {
  const fivePhotos = ["1", "2", "3", "4", "5"].map((id) => ({ id, uri: `file:///${id}.jpg` }));
  const writeWithPhotos = { ...buildCreateWrite("a", "Essay"), photos: fivePhotos };

  async function setUpFailedThirdPhoto() {
    const context = await setUp({ isOnline: true });
    context.photos.upload
      .mockResolvedValueOnce(undefined)
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(createNetworkError());
    await context.queue.submit(writeWithPhotos);
    return context;
  }

  test("each photo has its own state", async () => {
    const { queue } = await setUpFailedThirdPhoto();

    const states = Object.values(queue.writes[0]!.photoStates);
    expect(states).toEqual(["uploaded", "uploaded", "failed", "waiting", "waiting"]);
  });

  test("after a restart the upload resumes at the failed photo and sends one request", async () => {
    const { queue, database, transport, photos, sendRequest } = await setUpFailedThirdPhoto();
    queue.stop();

    await reconnect(await openQueue(database, transport));

    const uploadedIds = photos.upload.mock.calls.map(([photo]) => photo.id);
    expect(uploadedIds).toEqual(["1", "2", "3", "3", "4", "5"]);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  test("local files are deleted only after the server confirms", async () => {
    const { photos } = await setUpFailedThirdPhoto();
    expect(photos.deleteFile).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(photos.deleteFile).toHaveBeenCalledTimes(5);
  });

  test("uploads that the server has removed are sent again", async () => {
    const { queue, photos, sendRequest } = await setUp({ isOnline: true });
    sendRequest.mockRejectedValueOnce(createProblemError(422, "attachment_missing"));

    const outcome = await queue.submit(writeWithPhotos);

    expect(outcome.status).toBe("saved");
    expect(photos.upload).toHaveBeenCalledTimes(10);
  });
});
