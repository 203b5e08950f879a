import { createRosterEntry } from "@test/assignmentFixtures";

import { findNextUngraded, listSubmittedEntries } from "./roster";

const graded = { status: "graded", marks: 5 } as const;

test("the next ungraded submission passes over graded and missing work", () => {
  const entries = listSubmittedEntries([
    createRosterEntry("Asha"),
    createRosterEntry("Dev", graded),
    createRosterEntry("José", null),
    createRosterEntry("Mei"),
  ]);

  expect(findNextUngraded(entries, 0)?.name).toBe("Mei");
});

test("a skipped submission follows the last one", () => {
  const entries = listSubmittedEntries([createRosterEntry("Asha"), createRosterEntry("Mei")]);

  expect(findNextUngraded(entries, 1)?.name).toBe("Asha");
});

test("the current submission is never its own successor", () => {
  expect(findNextUngraded(listSubmittedEntries([createRosterEntry("Asha")]), 0)).toBeUndefined();
});
