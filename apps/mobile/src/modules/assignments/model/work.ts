import { z } from "zod";

import type { Assignment, Submission } from "@/api/schema";
import { photosSchema, toStoredPhotos } from "@/modules/attachments/model/photos";

import { longTextSchema } from "./assignmentForm";
import { isPastDue } from "./status";

/** A student's answer and photos, as a form, a draft or a queued submission holds them. */
export type Work = z.infer<typeof workSchema>;

export const EMPTY_WORK: Work = { text: "", photos: [] };

export const workSchema = z
  .object({ text: longTextSchema, photos: photosSchema })
  .refine(({ text, photos }) => text !== "" || photos.length > 0, {
    path: ["text"],
    message: "Write an answer or add a photo.",
  });

export function isEmptyWork({ text, photos }: Work): boolean {
  return text === "" && photos.length === 0;
}

export function toWork({ text, attachmentIds }: Submission): Work {
  return { text, photos: toStoredPhotos(attachmentIds) };
}

/** Whether a submission at `now` would turn on-time work into late work. */
export function isLateReplacement({ submission, dueAt }: Assignment, now: Date): boolean {
  return submission !== null && !submission.late && isPastDue(dueAt, now);
}
