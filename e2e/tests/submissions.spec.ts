import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";

import {
  createClassWithAssignment,
  fetchSubmission,
  openAssignment,
  submitText,
} from "../support/assignments";
import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { goOffline, goOnline, isApiUrl } from "../support/network";
import { addPhotos } from "../support/photos";

function getAnswerField(page: Page) {
  return page.getByRole("textbox", { name: "Your answer" });
}

function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

test("check 6: text and two photos submitted after the due time are flagged Late", async ({
  page,
  college,
}) => {
  const { student, assignment } = await createClassWithAssignment(college, -1);
  await openAssignment(page, student, "Overdue 1");

  await getAnswerField(page).fill("FIFO has 10 faults.");
  await addPhotos(page, 2);
  await tapButton(page, "Submit");

  await expect(getHeading(page, "Submitted")).toBeVisible();
  await expect(page.getByText("Late", { exact: true }).filter({ visible: true })).toBeVisible();
  expect(await fetchSubmission(student, assignment.id)).toMatchObject({
    text: "FIFO has 10 faults.",
    attachmentIds: [expect.any(String), expect.any(String)],
    late: true,
  });
});

test("a draft with a photo survives a restart", async ({ page, college }) => {
  const { student } = await createClassWithAssignment(college, 1);
  await openAssignment(page, student);
  await addPhotos(page, 1);
  await getAnswerField(page).fill("Half an answer");
  await expect(page.getByText("Draft saved.")).toBeVisible();

  await page.reload();

  await expect(getAnswerField(page)).toHaveValue("Half an answer");
  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
});

test("a submission queued offline keeps its photos across a restart", async ({ page, college }) => {
  const { student, assignment } = await createClassWithAssignment(college, 1);
  await openAssignment(page, student);
  await getAnswerField(page).fill("Written on the bus.");
  await addPhotos(page, 2);
  await goOffline(page);
  await expect(page.getByText("The time your college receives it counts")).toBeVisible();
  await tapButton(page, "Submit");
  await expect(getHeading(page, "Not submitted yet")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("button", { name: "Photo 2 of 2, waiting to upload" })).toBeVisible();
  await goOnline(page);

  await expect(getHeading(page, "Submitted")).toBeVisible();
  expect((await fetchSubmission(student, assignment.id))?.attachmentIds).toHaveLength(2);
});

test("a retry after photo 3 of 5 fails gives one submission with 5 photos", async ({
  page,
  college,
  sql,
}) => {
  const { student, assignment } = await createClassWithAssignment(college, 1);
  await openAssignment(page, student);
  await addPhotos(page, 5);
  let uploadCount = 0;
  await page.route(
    (url) => isApiUrl(url) && url.pathname === "/attachments",
    (route) => {
      if (route.request().method() === "POST") uploadCount += 1;
      return uploadCount === 3 ? route.abort() : route.fallback();
    },
    { times: 3 },
  );

  await tapButton(page, "Submit");
  await expect(page.getByRole("button", { name: "Photo 3 of 5, upload failed" })).toBeVisible();
  await tapButton(page, "Retry now");

  await expect(getHeading(page, "Submitted")).toBeVisible();
  const { rows } = await sql.query(
    `SELECT count(a.attachment_id)::int AS photo_count FROM submissions s
     JOIN submission_attachments a ON a.submission_id = s.id WHERE s.assignment_id = $1 GROUP BY s.id`,
    [assignment.id],
  );
  expect(rows).toEqual([{ photo_count: 5 }]);
});

test("a queued resubmission that arrives after the due time waits for confirmation", async ({
  page,
  college,
}) => {
  const { student, faculty, assignment } = await createClassWithAssignment(college, 1);
  const onTime = await submitText(student, assignment.id, "First version");
  await openAssignment(page, student, "Submitted");
  await tapButton(page, "Edit and resubmit");
  await getAnswerField(page).fill("Second version");
  await goOffline(page);
  await tapButton(page, "Resubmit");
  await expect(getHeading(page, "Not submitted yet")).toBeVisible();
  const dueAt = new Date(Date.parse(onTime.submittedAt) + 1).toISOString();
  const params = { path: { id: assignment.id } };
  await getData(faculty.api.PATCH("/assignments/{id}", { params, body: { dueAt } }));

  await goOnline(page);
  await expect(page.getByRole("button", { name: "Submit late" })).toBeVisible();
  expect(await fetchSubmission(student, assignment.id)).toMatchObject({ text: "First version" });
  await tapButton(page, "Submit late");

  await expect
    .poll(() => fetchSubmission(student, assignment.id))
    .toMatchObject({ text: "Second version", late: true });
});
