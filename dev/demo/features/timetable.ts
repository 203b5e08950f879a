import { getData } from "../api";
import type { CourseCode } from "../base/catalogue";
import type { DemoContext } from "../context";

/** A room change, a cancellation and a moved class in the student login's current week. */
export default async function loadTimetable({
  calendar,
  logins,
  slots,
}: DemoContext): Promise<void> {
  const getDate = (day: number): string => calendar.getDate(day - calendar.getWeekday(0));

  function getPeriodParams(code: CourseCode, day: number): { path: { id: string; date: string } } {
    const slot = slots.find(
      (candidate) =>
        candidate.course.code === code &&
        candidate.day === day &&
        candidate.sections.some(({ name }) => name === "CSE 3A"),
    );
    if (!slot) throw new Error(`CSE 3A has no slot of ${code} on day ${day}`);
    return { path: { id: slot.id, date: getDate(day) } };
  }

  const changes = [
    { params: getPeriodParams("CS302", 1), body: { room: "A-112" } },
    {
      params: getPeriodParams("MA201", 1),
      body: { cancelled: true, note: "Away at a conference." },
    },
    {
      params: getPeriodParams("CS303", 5),
      body: { date: getDate(3), start: "16:15", end: "17:15" },
    },
  ];
  for (const change of changes) {
    await getData(logins.admin.api.PUT("/timetable/{id}/periods/{date}", change));
  }
}
