import { getData } from "../api";
import type { DemoContext } from "../context";

export const order = 1;

/** Corrects the absences on one sheet to Late, so that the change history has attendance in it. */
export default async function loadCorrections({
  courses,
  logins,
  sections,
}: DemoContext): Promise<void> {
  const { api } = logins.admin;
  const [courseId, sectionId] = [courses.CS301.id, sections["CSE 3B"].id];
  const markedDates = await getData(
    api.GET("/courses/{id}/attendance/dates", {
      params: { path: { id: courseId }, query: { sectionId } },
    }),
  );
  const date = markedDates.items.find((item) => item.attendedCount < item.totalCount)?.date;
  if (!date) return;

  const query = { courseId, sectionId, date };
  const sheet = await getData(api.GET("/attendance/sheet", { params: { query } }));
  const records = sheet.records
    .filter(({ status }) => status === "absent")
    .map(({ studentId }) => ({ studentId, status: "late" as const, note: "Bus was delayed" }));
  await getData(
    api.PUT("/attendance/sheet", { body: { ...query, baseUpdatedAt: sheet.updatedAt, records } }),
  );
}
