import { createAssignment, createSubmission, PAST_DUE_AT } from "@test/assignmentFixtures";

import { getStudentStatus, groupByStudentStatus, sortForStaff } from "./status";

const now = new Date("2027-01-11T04:00:00Z");

test("an assignment is open through the last millisecond of its due time", () => {
  const assignment = createAssignment();

  expect(getStudentStatus(assignment, new Date("2027-01-11T18:29:59.999Z"))).toBe("open");
  expect(getStudentStatus(assignment, new Date("2027-01-11T18:30:00Z"))).toBe("overdue");
});

test("late work is submitted rather than overdue", () => {
  const assignment = createAssignment({
    dueAt: PAST_DUE_AT,
    submission: createSubmission({ late: true }),
  });

  expect(getStudentStatus(assignment, now)).toBe("submitted");
});

test("open assignments are sorted by earliest due time", () => {
  const later = createAssignment({ dueAt: "2027-01-20T10:00:00Z" });
  const sooner = createAssignment();

  expect(groupByStudentStatus([later, sooner], now).open).toEqual([sooner, later]);
});

test("staff see ungraded work first, then open assignments, then past ones", () => {
  const progress = { studentCount: 3, submittedCount: 2, gradedCount: 1 };
  const past = createAssignment({ dueAt: PAST_DUE_AT });
  const open = createAssignment();
  const ungraded = createAssignment({ dueAt: PAST_DUE_AT, progress });

  expect(sortForStaff([past, open, ungraded], now)).toEqual([ungraded, open, past]);
});
