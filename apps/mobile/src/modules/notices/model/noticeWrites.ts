import type { Notice } from "@/api/schema";
import { defineWrite, type Write } from "@/sync/write";

import { describeAudience, toAudience, type AnnouncementFormValues } from "./announcementForm";

/** The record that "Mark all read" writes. Its preview is `{ createdUntil }`. */
export const READ_RANGE_RECORD = { type: "noticeReadRange", id: "own" };

const NOTICE_QUERY_KEYS = [["/notices"], ["/notices/unread-count"], ["/home"]];

export function buildMarkReadWrite({ id, title }: Notice): Write<"post", "/notices/{id}/read"> {
  return defineWrite({
    method: "post",
    path: "/notices/{id}/read",
    params: { path: { id } },
    record: { type: "notice", id },
    action: "update",
    title: "Mark a notice as read",
    fields: [{ label: "Notice", value: title }],
    preview: { read: true },
    invalidates: NOTICE_QUERY_KEYS,
  });
}

export function buildMarkAllReadWrite(createdUntil: string): Write<"post", "/notices/read"> {
  return defineWrite({
    method: "post",
    path: "/notices/read",
    body: { createdUntil },
    record: READ_RANGE_RECORD,
    action: "update",
    title: "Mark all notices as read",
    fields: [],
    preview: { createdUntil },
    replacesFailed: true,
    invalidates: NOTICE_QUERY_KEYS,
  });
}

export function buildAnnouncementWrite(
  id: string,
  values: AnnouncementFormValues,
): Write<"post", "/announcements"> {
  const { title, body } = values;
  return defineWrite({
    method: "post",
    path: "/announcements",
    body: { id, title, body, audience: toAudience(values) },
    record: { type: "announcement", id },
    action: "create",
    title: `Send announcement ${title}`,
    fields: [
      { label: "To", value: describeAudience(values) },
      { label: "Title", value: title },
      { label: "Message", value: body },
    ],
    invalidates: [["/notices"]],
  });
}
