import { createRecord, createSheet, sheetKey } from "@test/attendanceFixtures";

import type { PendingWrite } from "@/sync/pendingWrite";

import { applyQueuedSaves } from "./queuedSheet";
import { buildSaveSheetWrite } from "./sheetWrites";

const labKey = { ...sheetKey, sectionIds: ["lab"] };
const labSheet = createSheet({ records: [createRecord("José"), createRecord("Mei")] });

/** A queue that holds one save of the lecture, in which José is absent. */
function createQueueState(status: PendingWrite["status"]) {
  const sheet = applyQueuedSaves(createSheet(), sheetKey, { writes: [], savedWrites: [] });
  const description = buildSaveSheetWrite(sheetKey, sheet, { José: { status: "absent" } });
  return { writes: [{ description, status } as unknown as PendingWrite], savedWrites: [] };
}

test("a waiting save shows in its sheet", () => {
  expect(applyQueuedSaves(createSheet(), sheetKey, createQueueState("waiting"))).toMatchObject({
    syncState: "waiting",
    isMarked: true,
    records: [{ status: "present" }, { status: "absent" }],
  });
});

test("the server's values win over a failed save", () => {
  expect(applyQueuedSaves(createSheet(), sheetKey, createQueueState("failed"))).toMatchObject({
    syncState: "failed",
    records: [{ status: "present" }, { status: "present" }],
  });
});

test("a waiting save shows in another sheet that lists its student", () => {
  expect(applyQueuedSaves(labSheet, labKey, createQueueState("waiting"))).toMatchObject({
    syncState: null,
    isMarked: false,
    records: [{ status: "absent" }, { status: "present" }],
  });
});

test("a waiting save does not show on another date", () => {
  const sheet = applyQueuedSaves(
    createSheet(),
    { ...sheetKey, date: "2027-01-10" },
    createQueueState("waiting"),
  );

  expect(sheet.queuedMarks).toEqual({});
});

test("a save follows the waiting save that shares its student, and names that record's base", () => {
  const state = createQueueState("waiting");

  const write = buildSaveSheetWrite(labKey, applyQueuedSaves(labSheet, labKey, state), {});

  expect(write.dependsOn).toEqual([state.writes[0]?.description.record]);
  expect(write.body.records.map(({ base }) => base?.status)).toEqual(["absent", undefined]);
});
