import {
  dehydrateQuery,
  hydrate,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from "@tanstack/react-query";

import { isAccessLost } from "@/api/ApiError";
import type { Database } from "@/device/database";

export const MAX_CACHE_BYTES = 4 * 1024 * 1024;
export const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Query options for secrets and short-lived results: never stored, and dropped once unused. */
export const NOT_PERSISTED = { meta: { isPersisted: false }, gcTime: 0 } as const;

/** Mirrors one account's query cache into SQLite, one row per query. */
export class QueryPersistence {
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly database: Database,
    private readonly accountKey: string,
    private readonly maxBytes: number = MAX_CACHE_BYTES,
  ) {}

  /** Loads the stored queries into `queryClient`, then stores each new result. */
  async start(queryClient: QueryClient): Promise<void> {
    // React Query stamps results with `Date.now()`, so their age is measured with it too.
    await this.database.runAsync("DELETE FROM cached_queries WHERE updated_at < ?", [
      Date.now() - MAX_CACHE_AGE_MS,
    ]);
    const rows = await this.database.getAllAsync<{ payload: string }>(
      "SELECT payload FROM cached_queries WHERE account_key = ?",
      [this.accountKey],
    );
    hydrate(queryClient, { queries: rows.map((row) => JSON.parse(row.payload)) });
    this.unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      void this.handleEvent(event);
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  async erase(): Promise<void> {
    this.stop();
    await this.database.runAsync("DELETE FROM cached_queries WHERE account_key = ?", [
      this.accountKey,
    ]);
  }

  private async handleEvent(event: QueryCacheNotifyEvent): Promise<void> {
    if (event.type !== "updated" || event.query.meta?.isPersisted === false) return;
    const { action, query } = event;
    if (action.type === "error" && isAccessLost(action.error)) {
      await this.deleteQuery(query);
    } else if (action.type === "success" || action.type === "invalidate") {
      if (query.state.status === "success") await this.saveQuery(query);
    }
  }

  private async saveQuery(query: Query): Promise<void> {
    // A result that would take over a quarter of the cache is not stored.
    await this.database.runAsync(
      `INSERT OR REPLACE INTO cached_queries (account_key, query_hash, updated_at, byte_count, payload)
       SELECT ?, ?, ?, length(CAST(payload AS BLOB)) AS byte_count, payload
       FROM (SELECT ? AS payload)
       WHERE byte_count <= ?`,
      [
        this.accountKey,
        query.queryHash,
        query.state.dataUpdatedAt,
        JSON.stringify(dehydrateQuery(query)),
        this.maxBytes / 4,
      ],
    );
    await this.evictOldestQueries();
  }

  private async evictOldestQueries(): Promise<void> {
    await this.database.runAsync(
      `DELETE FROM cached_queries WHERE rowid IN (
         SELECT row_id FROM (
           SELECT rowid AS row_id,
                  sum(byte_count) OVER (ORDER BY updated_at DESC, rowid DESC) AS total_bytes
           FROM cached_queries WHERE account_key = ?
         ) WHERE total_bytes > ?
       )`,
      [this.accountKey, this.maxBytes],
    );
  }

  private async deleteQuery(query: Query): Promise<void> {
    await this.database.runAsync(
      "DELETE FROM cached_queries WHERE account_key = ? AND query_hash = ?",
      [this.accountKey, query.queryHash],
    );
  }
}
