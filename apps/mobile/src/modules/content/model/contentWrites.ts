import type { ContentItem, User } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { formatCount } from "@/components/formatCount";
import { getAttachmentIds, getLocalPhotos } from "@/modules/attachments/model/photos";
import {
  defineWrite,
  type ReviewSource,
  UNSAVED_VERSION,
  type Write,
  type WriteField,
} from "@/sync/write";

import type { ContentValues } from "./contentForm";

export const CONTENT_RECORD_TYPE = "content";
export const ORDER_RECORD_TYPE = "contentOrder";

const INVALIDATED_KEYS = [["/content"], ["/content/{id}"], ["/home"]];

function describeText({ title, body }: Pick<ContentValues, "title" | "body">): WriteField[] {
  return [
    { label: "Title", value: title, serverPath: ["title"] },
    { label: "Text", value: body, serverPath: ["body"], isDefault: body === "" },
  ];
}

function describeValues(values: ContentValues): WriteField[] {
  const photoCount = values.photos.length;
  return [
    ...describeText(values),
    { label: "Photos", value: formatCount(photoCount, "photo"), isDefault: photoCount === 0 },
  ];
}

function getReviewSource(id: string): ReviewSource {
  return { path: "/content/{id}", params: { path: { id } } };
}

export function buildCreateContentWrite(
  { id, courseId, author, now }: { id: string; courseId: string; author: User; now: Date },
  values: ContentValues,
): Write<"post", "/content"> {
  const { title, body, photos } = values;
  const requestBody = { id, courseId, title, body, attachmentIds: getAttachmentIds(photos) };
  const preview: ContentItem = {
    ...requestBody,
    tenantId: author.tenantId,
    position: Number.MAX_SAFE_INTEGER,
    createdBy: author.id,
    authorName: author.name,
    createdAt: now.toISOString(),
    updatedAt: UNSAVED_VERSION,
  };
  return defineWrite({
    method: "post",
    path: "/content",
    body: requestBody,
    record: { type: CONTENT_RECORD_TYPE, id },
    action: "create",
    title: `Add “${title}”`,
    fields: describeValues(values),
    photos: getLocalPhotos(photos),
    preview,
    invalidates: INVALIDATED_KEYS,
  });
}

export function buildUpdateContentWrite(
  item: ContentItem,
  values: ContentValues,
): Write<"patch", "/content/{id}"> {
  const { title, body, photos } = values;
  const changes = getChangedValues(item, { title, body, attachmentIds: getAttachmentIds(photos) });
  return defineWrite({
    method: "patch",
    path: "/content/{id}",
    params: { path: { id: item.id } },
    body: { ...changes, baseUpdatedAt: item.updatedAt },
    record: { type: CONTENT_RECORD_TYPE, id: item.id },
    action: "update",
    title: `Edit “${item.title}”`,
    fields: describeValues(values),
    review: getReviewSource(item.id),
    photos: getLocalPhotos(photos),
    preview: changes,
    invalidates: INVALIDATED_KEYS,
  });
}

export function buildDeleteContentWrite(item: ContentItem): Write<"delete", "/content/{id}"> {
  return defineWrite({
    method: "delete",
    path: "/content/{id}",
    params: { path: { id: item.id }, query: { baseUpdatedAt: item.updatedAt } },
    record: { type: CONTENT_RECORD_TYPE, id: item.id },
    action: "delete",
    title: `Delete “${item.title}”`,
    fields: describeText(item),
    review: getReviewSource(item.id),
    invalidates: INVALIDATED_KEYS,
  });
}

export function buildReorderContentWrite(
  courseId: string,
  items: readonly ContentItem[],
): Write<"put", "/content/order"> {
  const contentIds = items.map((item) => item.id);
  return defineWrite({
    method: "put",
    path: "/content/order",
    body: { courseId, contentIds },
    record: { type: ORDER_RECORD_TYPE, id: courseId },
    action: "update",
    title: "Reorder course content",
    fields: items.map((item, index) => ({ label: `${index + 1}.`, value: item.title })),
    preview: { contentIds },
    replacesFailed: true,
    invalidates: [["/content"]],
  });
}
