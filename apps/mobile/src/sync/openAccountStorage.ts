import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import type { Services } from "@/device/services";
import { sendWriteRequest } from "@/sync/apiTransport";
import { DraftStore } from "@/sync/DraftStore";
import { migrateDatabase } from "@/sync/migrations";
import { QueryPersistence } from "@/sync/queryPersistence";
import type { PhotoTransport, WriteDescription } from "@/sync/write";
import { WriteQueue } from "@/sync/WriteQueue";
import { WriteStore } from "@/sync/WriteStore";

/** Everything that the device stores for one tenant and user. */
export interface AccountStorage {
  cache: QueryPersistence;
  drafts: DraftStore;
  queue: WriteQueue;
}

interface AccountStorageOptions {
  services: Services;
  accountKey: string;
  api: ApiClient;
  queryClient: QueryClient;
  photoTransport?: PhotoTransport;
}

async function refreshQueries(
  queryClient: QueryClient,
  { invalidates, resultQueryKey }: WriteDescription,
  result: unknown,
): Promise<void> {
  if (resultQueryKey && result !== undefined) queryClient.setQueryData(resultQueryKey, result);
  await Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export async function openAccountStorage({
  services,
  accountKey,
  api,
  queryClient,
  photoTransport,
}: AccountStorageOptions): Promise<AccountStorage> {
  const database = await services.database.open();
  await migrateDatabase(database);

  const drafts = await DraftStore.open(database, accountKey);
  const queue = await WriteQueue.open({
    store: new WriteStore(database, accountKey),
    transport: {
      sendRequest: (request, idempotencyKey) => sendWriteRequest(api, request, idempotencyKey),
      photos: photoTransport,
    },
    clock: services.clock,
    createId: services.createId,
    refreshQueries: (description, result) => refreshQueries(queryClient, description, result),
    onNetworkFailure: () => services.network.refreshReachability(),
  });
  const cache = new QueryPersistence(database, accountKey);
  await cache.start(queryClient);
  return { cache, drafts, queue };
}

export function closeAccountStorage({ cache, queue }: AccountStorage): void {
  cache.stop();
  queue.stop();
}
