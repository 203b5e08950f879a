import { ApiError, hasErrorCode } from "@/api/ApiError";
import { getBaseVersion, getRecordVersion, withBaseVersion } from "@/sync/baseVersion";
import { createPhotoStates, type PendingWrite } from "@/sync/pendingWrite";
import type { PhotoTransport, WriteRequest } from "@/sync/write";
import type { WriteStore } from "@/sync/WriteStore";

export interface WriteTransport {
  /** Resolves with the response body. Throws `ApiError` on failure. */
  sendRequest(request: WriteRequest, idempotencyKey: string): Promise<unknown>;
  photos?: PhotoTransport;
}

interface Attempt {
  write: PendingWrite;
  store: WriteStore;
  transport: WriteTransport;
  saveProgress(changes: Partial<PendingWrite>): Promise<void>;
}

async function uploadPhotos(
  { write, transport, saveProgress }: Attempt,
  initialStates: PendingWrite["photoStates"],
): Promise<void> {
  const photoStates = { ...initialStates };
  for (const photo of write.description.photos ?? []) {
    if (photoStates[photo.id] === "uploaded") continue;
    if (!transport.photos) throw new Error(`Write ${write.id} has photos but no photo transport.`);
    await saveProgress({ photoStates: { ...photoStates, [photo.id]: "uploading" } });
    photoStates[photo.id] = "failed";
    try {
      await transport.photos.upload(photo);
      photoStates[photo.id] = "uploaded";
    } finally {
      await saveProgress({ photoStates: { ...photoStates } });
    }
  }
}

/** Bases the request on the user's own earlier writes, and stores it before it is first sent. */
async function freezeRequest({ write, store, saveProgress }: Attempt): Promise<WriteRequest> {
  const { method, path, params, body, record } = write.description;
  const request = { method, path, params, body };
  const latestVersion = await store.findLatestVersion(record, getBaseVersion(request));
  const sentRequest = latestVersion ? withBaseVersion(request, latestVersion) : request;
  await saveProgress({ sentRequest });
  return sentRequest;
}

async function deliverRequest(attempt: Attempt, request: WriteRequest): Promise<unknown> {
  const { write, transport } = attempt;
  try {
    return await transport.sendRequest(request, write.idempotencyKey);
  } catch (error) {
    const isAlreadyDeleted =
      request.method === "delete" && error instanceof ApiError && error.status === 404;
    if (isAlreadyDeleted) return undefined;
    if (!hasErrorCode(error, "attachment_missing")) throw error;
    // The server removes uploads that no record claims in time.
    await uploadPhotos(attempt, createPhotoStates(write.description));
    return transport.sendRequest(request, write.idempotencyKey);
  }
}

/** Makes one attempt at a write: photos first, then the request. Resolves with the response body. */
export async function sendWrite(attempt: Attempt): Promise<unknown> {
  const { write, store } = attempt;
  await uploadPhotos(attempt, write.photoStates);
  const request = write.sentRequest ?? (await freezeRequest(attempt));
  const result = await deliverRequest(attempt, request);
  const version = getRecordVersion(result);
  if (version)
    await store.advanceVersion(write.description.record, getBaseVersion(request), version);
  return result;
}
