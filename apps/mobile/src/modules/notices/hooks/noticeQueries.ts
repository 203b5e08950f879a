import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { Announcement, Notice, NoticeReadRange } from "@/api/schema";
import { useSyncedList, useSyncedRecord, useWriteQueue } from "@/sync/usePendingWrites";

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

/** The server's count, less the "mark read" writes that it does not reflect yet. */
export function useUnreadCount(): number {
  const { data, isFetching } = useApiQuery("/notices/unread-count", {});
  const { writes, savedWrites } = useStore(useWriteQueue().state);
  const recordTypes = [...writes, ...(isFetching ? savedWrites : [])]
    .filter((write) => write.status !== "failed")
    .map((write) => write.description.record.type);
  if (!data || recordTypes.includes(READ_RANGE_RECORD.type)) return 0;
  return Math.max(0, data.unreadCount - recordTypes.filter((type) => type === "notice").length);
}

export function useAnnouncementQuery(id: string): UseQueryResult<Announcement, ApiError> {
  return useApiQuery("/announcements/{id}", { path: { id } });
}
