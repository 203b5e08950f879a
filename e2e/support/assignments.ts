import type { Page } from "@playwright/test";
import type { Person } from "@semestra/dev/demo/accounts";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "./college";
import { tapButton } from "./controls";
import { signIn } from "./signIn";

/** Creates a class with "Paging worksheet", worth 10 marks and due at 17:00 on `dueDayOffset`. */
export async function createClassWithAssignment(college: College, dueDayOffset: number) {
  const created = await college.createClass();
  const body = {
    courseId: created.course.id,
    title: "Paging worksheet",
    instructions: "Count the page faults.",
    dueAt: college.getInstant(dueDayOffset, "17:00"),
    maxMarks: 10,
  };
  const assignment = await getData(created.faculty.api.POST("/assignments", { body }));
  return { ...created, assignment };
}

export async function submitText(student: Person, assignmentId: string, text: string) {
  return getData(student.api.POST("/submissions", { body: { assignmentId, text } }));
}

export async function fetchSubmission(student: Person, id: string) {
  const assignment = await getData(
    student.api.GET("/assignments/{id}", { params: { path: { id } } }),
  );
  return assignment.submission;
}

/** Signs in and opens "Paging worksheet" from the Assignments tab, under a student's `statusTab`. */
export async function openAssignment(
  page: Page,
  person: Person,
  statusTab?: string,
): Promise<void> {
  await signIn(page, person);
  await page.getByRole("tab", { name: "Assignments" }).click();
  if (statusTab) await page.getByRole("tab", { name: statusTab }).click();
  await tapButton(page, /^CS301.*Paging worksheet/);
}
