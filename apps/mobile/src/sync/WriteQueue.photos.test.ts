import {
  buildCreateWrite,
  createNetworkError,
  createProblemError,
  openQueue,
  reconnectQueue,
  setUpQueue,
} from "@test/syncHarness";

const MINUTE_MS = 60_000;

afterEach(() => jest.useRealTimers());

const fivePhotos = ["1", "2", "3", "4", "5"].map((id) => ({ id, uri: `file:///${id}.jpg` }));
const writeWithPhotos = { ...buildCreateWrite("a", "Essay"), photos: fivePhotos };

async function setUpFailedThirdPhoto() {
  const context = await setUpQueue({ isOnline: true });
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

  await reconnectQueue(await openQueue(database, transport));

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
  const { queue, photos, sendRequest } = await setUpQueue({ isOnline: true });
  sendRequest.mockRejectedValueOnce(createProblemError(422, "attachment_missing"));

  const outcome = await queue.submit(writeWithPhotos);

  expect(outcome.status).toBe("saved");
  expect(photos.upload).toHaveBeenCalledTimes(10);
});
