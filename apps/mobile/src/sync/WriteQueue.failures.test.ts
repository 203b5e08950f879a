import {
  buildRenameWrite,
  createProblemError,
  openQueue,
  reconnectQueue,
  setUpQueue,
} from "@test/syncHarness";

import type { ApiError } from "@/api/ApiError";
import type { WriteDescription } from "@/sync/write";

afterEach(() => jest.useRealTimers());

async function setUpFailedWrite(error: ApiError, overrides: Partial<WriteDescription> = {}) {
  const context = await setUpQueue({ isOnline: false });
  context.sendRequest.mockRejectedValueOnce(error);
  await context.queue.submit({ ...buildRenameWrite("a", "Mine"), ...overrides });
  await reconnectQueue(context.queue);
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
  const confirmation = {
    code: "late_confirmation_required",
    label: "Submit late",
    body: { confirmLate: true },
  };
  const { queue, writeId, sendRequest, getSentBodies } = await setUpFailedWrite(
    createProblemError(422, "late_confirmation_required"),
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

test("a rejected replacement stays visible in place of the failed write", async () => {
  const { queue, sendRequest } = await setUpFailedWrite(conflict);
  sendRequest.mockRejectedValueOnce(createProblemError(422, "edit_window_closed"));

  const outcome = await queue.submit({ ...buildRenameWrite("a", "Again"), replacesFailed: true });

  expect(outcome.status).toBe("rejected");
  expect(queue.writes).toMatchObject([
    { status: "failed", description: { body: { name: "Again" } } },
  ]);
});

test("a replacement deletes the failed write's photos that it does not keep", async () => {
  const [kept, removed] = [
    { id: "1", uri: "1.jpg" },
    { id: "2", uri: "2.jpg" },
  ];
  const { queue, photos } = await setUpFailedWrite(conflict, { photos: [kept, removed] });
  await queue.setOnline(false);

  await queue.submit({ ...buildRenameWrite("a", "Again"), replacesFailed: true, photos: [kept] });
  await jest.advanceTimersByTimeAsync(0);

  expect(photos.deleteFile.mock.calls).toEqual([["2.jpg"]]);
});
