import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { Announcement, Notice, NoticeReadRange } from "@/api/schema";
import type { PendingWrite } from "@/sync/pendingWrite";
import { usePendingWrites, useSyncedList, useSyncedRecord } from "@/sync/usePendingWrites";

import { READ_RANGE_RECORD } from "../model/noticeWrites";

const PAGE_SIZE = 30;
const EMPTY_READ_RANGE: NoticeReadRange = {};

interface NoticeList {
  query: UseInfiniteQueryResult<Notice[], ApiError>;
  notices: Notice[] | undefined;
}

/** The user's notices, with queued "mark read" writes applied. */
export function useNotices(): NoticeList {
  const query = useApiInfiniteQuery("/notices", { query: { limit: PAGE_SIZE } });
  const rows = useSyncedList("notice", query.data);
  const { type, id } = READ_RANGE_RECORD;
  const readUntil = useSyncedRecord(type, id, EMPTY_READ_RANGE)?.createdUntil;
  const notices = useMemo(() => {
    if (!readUntil) return rows;
    return rows?.map((row) =>
      Date.parse(row.createdAt) <= Date.parse(readUntil) ? { ...row, read: true } : row,
    );
  }, [rows, readUntil]);
  return { query, notices };
}

function isQueued(write: PendingWrite): boolean {
  return write.status !== "failed";
}

/** The server's count, less the notices whose "mark read" write is still queued. */
export function useUnreadCount(): number {
  const serverCount = useApiQuery("/notices/unread-count", {}).data?.unreadCount ?? 0;
  const queuedReadCount = usePendingWrites("notice").filter(isQueued).length;
  const isMarkAllQueued = usePendingWrites(READ_RANGE_RECORD.type).some(isQueued);
  return isMarkAllQueued ? 0 : Math.max(0, serverCount - queuedReadCount);
}

export function useAnnouncementQuery(id: string): UseQueryResult<Announcement, ApiError> {
  return useApiQuery("/announcements/{id}", { path: { id } });
}
