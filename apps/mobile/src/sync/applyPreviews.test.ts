import { buildCreateWrite, buildDeleteWrite, buildRenameWrite } from "@test/syncHarness";

import { applyPreviewsToList } from "@/sync/applyPreviews";
import type { PendingWrite } from "@/sync/pendingWrite";
import type { WriteDescription } from "@/sync/write";

const serverItems = [{ id: "a", name: "Server" }];

function toWrite(description: WriteDescription, status = "waiting") {
  return { description, status } as PendingWrite;
}

function listRows(writes: PendingWrite[], savedWrites: PendingWrite[] = []) {
  return applyPreviewsToList({ writes, savedWrites }, "section", serverItems);
}

test("a queued edit shows in place", () => {
  expect(listRows([toWrite(buildRenameWrite("a", "Mine"))])).toEqual([
    { id: "a", name: "Mine", syncState: "waiting", isDeleted: false },
  ]);
});

test("a queued create is appended with its later edits", () => {
  const writes = [toWrite(buildCreateWrite("b", "New")), toWrite(buildRenameWrite("b", "Newer"))];

  expect(listRows(writes)[1]).toMatchObject({ id: "b", name: "Newer", syncState: "waiting" });
});

test("a create that the server already lists appears once", () => {
  expect(listRows([toWrite(buildCreateWrite("a", "Server"))])).toHaveLength(1);
});

test("a queued delete stays listed and marked", () => {
  expect(listRows([toWrite(buildDeleteWrite("a"))])).toMatchObject([{ isDeleted: true }]);
});

test("a failed edit shows the server's values", () => {
  expect(listRows([toWrite(buildRenameWrite("a", "Mine"), "failed")])).toMatchObject([
    { name: "Server", syncState: "failed" },
  ]);
});

test("saved writes show unmarked until the list has refetched", () => {
  const savedWrites = [toWrite(buildDeleteWrite("a")), toWrite(buildCreateWrite("b", "New"))];

  expect(listRows([], savedWrites)).toMatchObject([{ id: "b", syncState: null }]);
});
