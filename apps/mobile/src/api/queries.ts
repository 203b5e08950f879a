import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { ClientPathsWithMethod, MethodResponse } from "openapi-fetch";

import { useApi } from "./account";
import type { ApiError } from "./ApiError";
import { getData, type ApiClient } from "./client";
import type { paths } from "./schema";

export type GetPath = ClientPathsWithMethod<ApiClient, "get">;
export type GetParams<Path extends GetPath> = paths[Path]["get"]["parameters"];
export type GetResponse<Path extends GetPath> = MethodResponse<ApiClient, "get", Path>;

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** The paths whose response is `{items, nextCursor}`. */
type ListPath = {
  [Path in GetPath]: GetResponse<Path> extends Page<unknown> ? Path : never;
}[GetPath];
export type ListItem<Path extends ListPath> =
  GetResponse<Path> extends Page<infer Item> ? Item : never;

/** The empty prefix, which matches every query key. */
export const ALL_QUERY_KEYS: QueryKey[] = [[]];

type Cursor = string | undefined;
type QueryOptions<Path extends GetPath, Data = GetResponse<Path>> = UseQueryOptions<
  GetResponse<Path>,
  ApiError,
  Data
>;
type ListOptions<Item> = UseInfiniteQueryOptions<Page<Item>, ApiError, Item[], QueryKey, Cursor>;

function fetchPath<Data>(
  api: ApiClient,
  path: GetPath,
  params: object,
  signal: AbortSignal,
): Promise<Data> {
  // The exported functions check `params` against `path`; TypeScript cannot correlate them here.
  const get = api.GET as (path: GetPath, init: object) => Promise<{ data?: Data }>;
  return getData(get(path, { params, signal }));
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function getQueryKey<Path extends GetPath>(path: Path, params: GetParams<Path>): QueryKey {
  return [path, params];
}

export function createQueryOptions<Path extends GetPath>(
  api: ApiClient,
  path: Path,
  params: GetParams<Path>,
): Pick<QueryOptions<Path>, "queryKey" | "queryFn"> {
  return {
    queryKey: getQueryKey(path, params),
    queryFn: ({ signal }) => fetchPath(api, path, params, signal),
  };
}

export function createInfiniteQueryOptions<Path extends ListPath>(
  api: ApiClient,
  path: Path,
  params: GetParams<Path>,
): ListOptions<ListItem<Path>> {
  const { query } = params as { query?: object };
  return {
    queryKey: [...getQueryKey(path, params), "infinite"],
    queryFn: ({ pageParam, signal }) =>
      fetchPath(api, path, { ...params, query: { ...query, cursor: pageParam } }, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

/** Runs `GET path` as a query with the key `[path, params]`. */
export function useApiQuery<Path extends GetPath, Data = GetResponse<Path>>(
  path: Path,
  params: GetParams<Path>,
  options?: Omit<QueryOptions<Path, Data>, "queryKey" | "queryFn">,
): UseQueryResult<Data, ApiError> {
  return useQuery({ ...createQueryOptions(useApi(), path, params), ...options });
}

/** Pages through a list. `data` holds the items of all loaded pages. */
export function useApiInfiniteQuery<Path extends ListPath>(
  path: Path,
  params: GetParams<Path>,
  options?: Partial<ListOptions<ListItem<Path>>>,
): UseInfiniteQueryResult<ListItem<Path>[], ApiError> {
  return useInfiniteQuery({ ...createInfiniteQueryOptions(useApi(), path, params), ...options });
}
