import { z } from "zod";

import type { ContentItem } from "@/api/schema";
import { photosSchema, toStoredPhotos } from "@/modules/attachments/model/photos";

export const contentSchema = z.object({
  title: z.string().trim().min(1, "Enter a title.").max(200, "Use 200 characters or fewer."),
  body: z.string().trim().max(20_000, "Use 20,000 characters or fewer."),
  photos: photosSchema,
});

export type ContentValues = z.infer<typeof contentSchema>;

export interface ContentDraft {
  values: ContentValues;
  /** The version that the edit started from, so that a later change elsewhere is a conflict. */
  baseItem: ContentItem | undefined;
}

export function getContentValues(item: ContentItem | undefined): ContentValues {
  return {
    title: item?.title ?? "",
    body: item?.body ?? "",
    photos: toStoredPhotos(item?.attachmentIds ?? []),
  };
}

export function getDraftKey(courseId: string, contentId = "new"): string {
  return `content/${courseId}/${contentId}`;
}

export function hasChanges(values: ContentValues, item: ContentItem | undefined): boolean {
  const { title, body, photos } = getContentValues(item);
  return (
    values.title !== title ||
    values.body !== body ||
    JSON.stringify(values.photos) !== JSON.stringify(photos)
  );
}
