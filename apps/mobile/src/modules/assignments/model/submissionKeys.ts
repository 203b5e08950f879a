import type { QueryKey } from "@tanstack/react-query";

/** The record id is the assignment's id, because a student has one submission per assignment. */
export const SUBMISSION_RECORD_TYPE = "submission";

export function getSubmissionDraftKey(assignmentId: string): string {
  return `submission/${assignmentId}`;
}

/** The query that holds the server's response to the student's most recent submission. */
export function getReceiptQueryKey(assignmentId: string): QueryKey {
  return ["submissionReceipt", assignmentId];
}
