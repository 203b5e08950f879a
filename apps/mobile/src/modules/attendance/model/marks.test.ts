import { createSheet, TODAY } from "@test/attendanceFixtures";

import { filterStudents, getReadOnlyReason, selectChanges } from "./marks";

test("search ignores case and accents", () => {
  expect(filterStudents(createSheet().records, " JOSE")).toMatchObject([{ name: "José" }]);
});

test("an edit that restores the saved value is no change", () => {
  expect(selectChanges(createSheet().records, { Asha: { status: "present" } })).toEqual({});
});

test.each([
  { today: "2027-01-10", editableUntil: null, isReadOnly: true },
  { today: "2027-01-18", editableUntil: "2027-01-18", isReadOnly: false },
  { today: "2027-01-19", editableUntil: "2027-01-18", isReadOnly: true },
  { today: "2028-01-01", editableUntil: null, isReadOnly: false },
])(
  "on $today with editableUntil $editableUntil, read-only is $isReadOnly",
  ({ today, editableUntil, isReadOnly }) => {
    expect(getReadOnlyReason(createSheet({ editableUntil }), TODAY, today) !== null).toBe(
      isReadOnly,
    );
  },
);
