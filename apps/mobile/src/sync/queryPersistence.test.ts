import { QueryClient } from "@tanstack/react-query";
import { createProblemError, openMigratedDatabase } from "@test/syncHarness";

import type { Database } from "@/device/database";
import { MAX_CACHE_AGE_MS, NOT_PERSISTED, QueryPersistence } from "@/sync/queryPersistence";

let database: Database;

beforeEach(async () => {
  database = await openMigratedDatabase();
});

async function startApp({ accountKey = "tenant.user-a", maxBytes = 100_000 } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persistence = new QueryPersistence(database, accountKey, maxBytes);
  await persistence.start(queryClient);
  return { queryClient, persistence };
}

async function listRestoredKeys(options?: { accountKey: string }) {
  const { queryClient } = await startApp(options);
  return queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey[0])
    .sort();
}

test("a result is restored with the time at which it was fetched", async () => {
  const updatedAt = Date.now() - 1000;
  (await startApp()).queryClient.setQueryData(["home"], { count: 3 }, { updatedAt });

  const { queryClient } = await startApp();

  expect(queryClient.getQueryState(["home"])).toMatchObject({
    data: { count: 3 },
    dataUpdatedAt: updatedAt,
  });
});

test("another account restores nothing", async () => {
  (await startApp()).queryClient.setQueryData(["home"], "private");

  expect(await listRestoredKeys({ accountKey: "tenant.user-b" })).toEqual([]);
});

test("the oldest results are evicted at the size limit", async () => {
  const { queryClient } = await startApp({ maxBytes: 20_000 });

  for (const index of [1, 2, 3, 4, 5, 6]) {
    queryClient.setQueryData([index], "é".repeat(2000), { updatedAt: Date.now() + index });
  }

  expect(await listRestoredKeys()).toEqual([3, 4, 5, 6]);
});

test("one oversized result evicts nothing", async () => {
  const { queryClient } = await startApp({ maxBytes: 20_000 });

  queryClient.setQueryData(["home"], "small");
  queryClient.setQueryData(["report"], "x".repeat(30_000));

  expect(await listRestoredKeys()).toEqual(["home"]);
});

test("a result older than the age limit is dropped", async () => {
  const updatedAt = Date.now() - MAX_CACHE_AGE_MS - 1;
  (await startApp()).queryClient.setQueryData(["home"], "old", { updatedAt });

  expect(await listRestoredKeys()).toEqual([]);
});

test("a query that opts out is not stored", async () => {
  const { queryClient } = await startApp();

  await queryClient.fetchQuery({ ...NOT_PERSISTED, queryKey: ["code"], queryFn: () => "secret" });

  expect(await listRestoredKeys()).toEqual([]);
});

test("a result is removed once the server denies access to it", async () => {
  const { queryClient } = await startApp();
  queryClient.setQueryData(["course"], "roster");

  await queryClient.prefetchQuery({
    queryKey: ["course"],
    queryFn: () => Promise.reject(createProblemError(403, "forbidden")),
  });

  expect(await listRestoredKeys()).toEqual([]);
});

test("erasing removes the stored results and stores no later one", async () => {
  const { queryClient, persistence } = await startApp();
  queryClient.setQueryData(["home"], "before");

  await persistence.erase();
  queryClient.setQueryData(["courses"], "after");

  expect(await listRestoredKeys()).toEqual([]);
});
