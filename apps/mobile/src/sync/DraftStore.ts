import { createStore } from "zustand";

import type { Database } from "@/device/database";

/** One account's unsent form input, held in memory and written through to SQLite. */
export class DraftStore {
  readonly state = createStore<Record<string, unknown>>(() => ({}));

  private constructor(
    private readonly database: Database,
    private readonly accountKey: string,
  ) {}

  static async open(database: Database, accountKey: string): Promise<DraftStore> {
    const rows = await database.getAllAsync<{ draft_key: string; payload: string }>(
      "SELECT draft_key, payload FROM drafts WHERE account_key = ?",
      [accountKey],
    );
    const drafts = new DraftStore(database, accountKey);
    drafts.state.setState(
      Object.fromEntries(rows.map((row) => [row.draft_key, JSON.parse(row.payload)])),
    );
    return drafts;
  }

  async saveDraft(draftKey: string, draft: unknown): Promise<void> {
    this.state.setState({ [draftKey]: draft });
    await this.database.runAsync(
      "INSERT OR REPLACE INTO drafts (account_key, draft_key, payload) VALUES (?, ?, ?)",
      [this.accountKey, draftKey, JSON.stringify(draft)],
    );
  }

  async deleteDraft(draftKey: string): Promise<void> {
    this.state.setState({ [draftKey]: undefined });
    await this.database.runAsync("DELETE FROM drafts WHERE account_key = ? AND draft_key = ?", [
      this.accountKey,
      draftKey,
    ]);
  }
}
