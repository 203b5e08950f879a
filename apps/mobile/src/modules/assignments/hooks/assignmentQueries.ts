import { type QueryClient, queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useApi } from "@/api/account";
import { isAccessLost } from "@/api/ApiError";
import { type ApiClient, getData } from "@/api/client";
import { useApiQuery } from "@/api/queries";
import type { Assignment } from "@/api/schema";
import type { QueryState } from "@/components/queryState";
import type { Synced } from "@/sync/applyPreviews";
import { useSyncedList, useSyncedRecord } from "@/sync/usePendingWrites";

import { ASSIGNMENT_RECORD_TYPE } from "../model/assignmentWrites";

const PAGE_SIZE = 200;
const LIST_QUERY_PREFIX = ["/assignments", "allPages"];

/** Fetches every page, because the status counts and the order depend on the whole list. */
async function fetchAssignments(
  api: ApiClient,
  courseId: string | undefined,
  signal: AbortSignal,
): Promise<Assignment[]> {
  const assignments: Assignment[] = [];
  let cursor: string | undefined;
  do {
    const params = { query: { courseId, cursor, limit: PAGE_SIZE } };
    const page = await getData(api.GET("/assignments", { params, signal }));
    assignments.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return assignments;
}

function createListOptions(api: ApiClient, courseId?: string) {
  return queryOptions({
    queryKey: [...LIST_QUERY_PREFIX, { courseId }],
    queryFn: ({ signal }) => fetchAssignments(api, courseId, signal),
  });
}

export function prefetchAssignments(queryClient: QueryClient, api: ApiClient): Promise<void> {
  return queryClient.prefetchQuery(createListOptions(api));
}

interface AssignmentList {
  query: QueryState<Assignment[]>;
  assignments: Synced<Assignment>[] | undefined;
}

/** The assignments of one course or, without `courseId`, of the caller's current courses. */
export function useAssignments(courseId?: string): AssignmentList {
  const api = useApi();
  const queryClient = useQueryClient();
  const isInScope = useCallback(
    (assignment: Assignment) => !courseId || assignment.courseId === courseId,
    [courseId],
  );
  const query = useQuery({
    ...createListOptions(api, courseId),
    placeholderData: () => {
      const cached = queryClient.getQueryData(createListOptions(api).queryKey)?.filter(isInScope);
      return cached?.length ? cached : undefined;
    },
  });
  return { query, assignments: useSyncedList(ASSIGNMENT_RECORD_TYPE, query.data, isInScope) };
}

/** Searches the cached lists that were fetched after `minUpdatedAt`, newest first. */
function findListedAssignment(
  queryClient: QueryClient,
  id: string,
  minUpdatedAt: number,
): Assignment | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LIST_QUERY_PREFIX })
    .filter(({ state }) => state.dataUpdatedAt > minUpdatedAt)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data as Assignment[])
    .find((assignment) => assignment.id === id);
}

/** The newest cached copy of the assignment, from a list or its own request, with queued edits. */
export function useAssignment(id: string): QueryState<Synced<Assignment>> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useApiQuery("/assignments/{id}", {
    path: { id },
  });
  const newest = findListedAssignment(queryClient, id, dataUpdatedAt) ?? data;
  const saved = isAccessLost(error) ? undefined : newest;
  return { data: useSyncedRecord(ASSIGNMENT_RECORD_TYPE, id, saved), error, fetchStatus, refetch };
}
