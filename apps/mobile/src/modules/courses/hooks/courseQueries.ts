import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery, type GetParams, type GetResponse } from "@/api/queries";
import type { Course } from "@/api/schema";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

export type CourseFilter = Omit<NonNullable<GetParams<"/courses">["query"]>, "cursor" | "limit">;

/** The caller's courses; for an admin, the tenant's. */
export function useCourses(filter: CourseFilter): UseInfiniteQueryResult<Course[], ApiError> {
  const search = filter.search?.trim() || undefined;
  return useApiInfiniteQuery(
    "/courses",
    { query: { ...filter, search } },
    search ? NOT_PERSISTED : undefined,
  );
}

function findListedCourse(queryClient: QueryClient, id: string): Course | undefined {
  return queryClient
    .getQueriesData<InfiniteData<GetResponse<"/courses">>>({
      queryKey: ["/courses"],
      predicate: ({ queryKey }) => queryKey.at(-1) === "infinite",
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((course) => course.id === id);
}

/** Shows the course from a cached list until its own response arrives. Disabled without an `id`. */
export function useCourse(id: string | null | undefined): UseQueryResult<Course, ApiError> {
  const queryClient = useQueryClient();
  const path = { id: id ?? "" };
  return useApiQuery(
    "/courses/{id}",
    { path },
    { enabled: Boolean(id), placeholderData: () => findListedCourse(queryClient, path.id) },
  );
}
