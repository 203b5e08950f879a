import type { PendingWrite } from "@/sync/pendingWrite";
import type { WriteQueueState } from "@/sync/WriteQueue";

export type SyncState = "waiting" | "failed" | null;

export type Synced<Item> = Item & { syncState: SyncState; isDeleted: boolean };

function applyPendingWrite<Item>(row: Synced<Item>, write: PendingWrite): Synced<Item> {
  // The server's values win over a failed write and over the writes held behind it.
  if (write.status === "failed" || row.syncState === "failed") {
    return { ...row, syncState: "failed" };
  }
  const { preview, action } = write.description;
  return { ...row, ...preview, syncState: "waiting", isDeleted: action === "delete" };
}

/** Returns `item` as its queued writes will leave it, or undefined when it does not exist. */
export function applyPreviewsToRecord<Item extends object>(
  { writes, savedWrites }: WriteQueueState,
  type: string,
  id: string,
  item: Item | undefined,
): Synced<Item> | undefined {
  const isOfRecord = ({ description: { record } }: PendingWrite): boolean =>
    record.type === type && record.id === id;
  const saved = savedWrites.filter(isOfRecord);
  const pending = writes.filter(isOfRecord);
  if (saved.some((write) => write.description.action === "delete")) return undefined;

  const create = [...saved, ...pending].find((write) => write.description.action === "create");
  const base = item ?? (create?.description.preview as Item | undefined);
  if (!base) return undefined;

  let row: Synced<Item> = { ...base, syncState: null, isDeleted: false };
  for (const write of saved) row = { ...row, ...write.description.preview };
  for (const write of pending) row = applyPendingWrite(row, write);
  return row;
}

/** Applies queued edits to `items`, and appends the queued creates that pass `includeCreated`. */
export function applyPreviewsToList<Item extends { id: string }>(
  state: WriteQueueState,
  type: string,
  items: readonly Item[],
  includeCreated: (item: Item) => boolean = () => true,
): Synced<Item>[] {
  const listedIds = new Set(items.map((item) => item.id));
  const listedRows = items.flatMap(
    (item) => applyPreviewsToRecord(state, type, item.id, item) ?? [],
  );
  const createdIds = [...state.savedWrites, ...state.writes]
    .map((write) => write.description)
    .filter(({ record, action }) => record.type === type && action === "create")
    .map(({ record }) => record.id);
  const createdRows = [...new Set(createdIds)]
    .filter((id) => !listedIds.has(id))
    .flatMap((id) => applyPreviewsToRecord<Item>(state, type, id, undefined) ?? [])
    .filter(includeCreated);
  return [...listedRows, ...createdRows];
}
