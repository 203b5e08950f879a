import type { Assignment } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { getAttachmentIds, getLocalPhotos } from "@/modules/attachments/model/photos";
import type { PendingWrite } from "@/sync/pendingWrite";
import { defineWrite, type Write } from "@/sync/write";

import { ASSIGNMENT_QUERY_KEYS } from "./assignmentWrites";
import { getReceiptQueryKey, SUBMISSION_RECORD_TYPE } from "./submissionKeys";
import type { Work } from "./work";

export const LATE_CONFIRMATION_CODE = "late_confirmation_required";

export function buildSubmissionWrite(
  { id, title, submission }: Assignment,
  work: Work,
  confirmLate: boolean,
): Write<"post", "/submissions"> {
  // A draft can outlive the queued write that it was copied from, whose files are then deleted.
  const unsentPhotos = work.photos.filter((photo) => !submission?.attachmentIds.includes(photo.id));
  return defineWrite({
    method: "post",
    path: "/submissions",
    body: {
      assignmentId: id,
      text: work.text,
      attachmentIds: getAttachmentIds(work.photos),
      baseUpdatedAt: submission?.updatedAt ?? null,
      confirmLate,
    },
    photos: getLocalPhotos(unsentPhotos),
    record: { type: SUBMISSION_RECORD_TYPE, id },
    action: "update",
    title: `Submit ${title}`,
    fields: [
      { label: "Answer", value: work.text, serverPath: ["text"] },
      { label: "Photos", value: formatCount(work.photos.length, "photo") },
    ],
    review: { path: "/assignments/{id}", params: { path: { id } }, recordPath: ["submission"] },
    preview: work,
    replacesFailed: true,
    confirmation: {
      code: LATE_CONFIRMATION_CODE,
      label: "Submit late",
      body: { confirmLate: true },
    },
    resultQueryKey: getReceiptQueryKey(id),
    invalidates: ASSIGNMENT_QUERY_KEYS,
  });
}

export function getQueuedWork(write: PendingWrite): Work {
  return write.description.preview as Work;
}
