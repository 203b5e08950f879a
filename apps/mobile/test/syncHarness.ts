import { ApiError, type ErrorCode } from "@/api/ApiError";
import type { Database } from "@/device/database";
import { migrateDatabase } from "@/sync/migrations";
import type { WriteTransport } from "@/sync/sendWrite";
import type { WriteDescription } from "@/sync/write";
import { WriteQueue } from "@/sync/WriteQueue";
import { WriteStore } from "@/sync/WriteStore";

import { createInMemoryDatabase } from "./inMemoryDatabase";

let idCount = 0;

export async function openMigratedDatabase(): Promise<Database> {
  const database = await createInMemoryDatabase().open();
  await migrateDatabase(database);
  return database;
}

/** Opens a queue that follows Jest's fake timers. It starts offline. */
export function openQueue(
  database: Database,
  transport: WriteTransport,
  accountKey = "tenant.user-a",
): Promise<WriteQueue> {
  return WriteQueue.open({
    store: new WriteStore(database, accountKey),
    transport,
    clock: { now: () => new Date() },
    createId: () => `key-${++idCount}`,
    refreshQueries: async () => undefined,
    onNetworkFailure: () => undefined,
  });
}

export function createProblemError(
  status: number,
  code: ErrorCode,
  title = "Refused.",
  fieldErrors: Record<string, string> = {},
): ApiError {
  const problem = { status, code, title, detail: title, fieldErrors };
  return new ApiError({ kind: "problem", status, problem });
}

export function createNetworkError(): ApiError {
  return new ApiError({ kind: "network" });
}

export function buildRenameWrite(id: string, name: string, baseUpdatedAt = "v0"): WriteDescription {
  return {
    method: "patch",
    path: "/sections/{id}",
    params: { path: { id } },
    body: { name, baseUpdatedAt },
    record: { type: "section", id },
    action: "update",
    title: `Rename section to ${name}`,
    fields: [{ label: "Name", value: name, serverPath: ["name"] }],
    preview: { name },
    invalidates: [["/sections"]],
  };
}

export function buildCreateWrite(id: string, name: string): WriteDescription {
  return {
    method: "post",
    path: "/sections",
    body: { id, name },
    record: { type: "section", id },
    action: "create",
    title: `Add section ${name}`,
    fields: [{ label: "Name", value: name }],
    preview: { id, name },
    invalidates: [["/sections"]],
  };
}

export function buildDeleteWrite(id: string, baseUpdatedAt = "v0"): WriteDescription {
  return {
    method: "delete",
    path: "/sections/{id}",
    params: { path: { id }, query: { baseUpdatedAt } },
    record: { type: "section", id },
    action: "delete",
    title: "Delete section",
    fields: [],
    invalidates: [["/sections"]],
  };
}

/** Opens a queue over a mock transport that accepts every write, and enables fake timers. */
export async function setUpQueue({ isOnline }: { isOnline: boolean }) {
  const database = await openMigratedDatabase();
  jest.useFakeTimers();
  const sendRequest = jest.fn().mockResolvedValue({ updatedAt: "v1" });
  const photos = { upload: jest.fn(), deleteFile: jest.fn() };
  const transport = { sendRequest, photos };
  const queue = await openQueue(database, transport);
  await queue.setOnline(isOnline);
  const getSentBodies = () => sendRequest.mock.calls.map(([request]) => request.body);
  return { database, transport, queue, sendRequest, photos, getSentBodies };
}

export async function reconnectQueue(queue: WriteQueue): Promise<void> {
  await queue.setOnline(true);
  await queue.flush();
}
