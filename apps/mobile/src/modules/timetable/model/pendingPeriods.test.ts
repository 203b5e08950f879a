import { createChange, createPeriod, section, slot } from "@test/timetableFixtures";

import type { PendingWrite } from "@/sync/pendingWrite";
import type { WriteDescription } from "@/sync/write";

import { applyPendingWrites } from "./pendingPeriods";
import { buildCancelPeriodWrite, buildChangePeriodWrite } from "./periodWrites";
import { buildCreateSlotWrite, buildDeleteSlotWrite, buildUpdateSlotWrite } from "./slotWrites";

const period = createPeriod();
const ownWeek = { weekStart: "2027-01-11", scope: {} };

function createWrite(description: WriteDescription, status = "waiting") {
  return { description, status } as PendingWrite;
}

test("a queued move shows on both dates", () => {
  const { start, end, room, facultyId, facultyName } = period;
  const values = { date: "2027-01-13", start, end, room, facultyId, note: "" };
  const write = createWrite(buildChangePeriodWrite(period, values, facultyName));

  expect(applyPendingWrites([period], [write], ownWeek)).toMatchObject([
    { date: "2027-01-11", status: "moved" },
    { date: "2027-01-13", status: "changed" },
  ]);
});

test("a failed cancellation leaves the server's class", () => {
  const write = createWrite(buildCancelPeriodWrite(period, ""), "failed");

  expect(applyPendingWrites([period], [write], ownWeek)).toMatchObject([
    { status: "scheduled", syncState: "failed" },
  ]);
});

test.each([
  [{ sectionId: section.id }, 1],
  [{ room: "b-204" }, 1],
  [{ sectionId: "other" }, 0],
])("a queued slot adds to the scope %j %i periods", (scope, expectedCount) => {
  const write = createWrite(buildCreateSlotWrite(slot));

  expect(applyPendingWrites([], [write], { ...ownWeek, scope })).toHaveLength(expectedCount);
});

test("a queued slot edit keeps a cancellation", () => {
  const cancelled = createPeriod({ status: "cancelled", change: createChange() });
  const write = createWrite(buildUpdateSlotWrite(slot, { ...slot, room: "A-110" }));

  const rows = applyPendingWrites([cancelled], [write], {
    ...ownWeek,
    scope: { sectionId: section.id },
  });

  expect(rows).toMatchObject([{ status: "cancelled" }]);
});

test("a queued deletion marks the slot's class", () => {
  const write = createWrite(buildDeleteSlotWrite(slot));

  expect(applyPendingWrites([period], [write], ownWeek)).toMatchObject([{ isDeleted: true }]);
});
