import { getData } from "../api";
import type { DemoContext, DemoSlot } from "../context";

const MAX_HISTORY_DAYS = 70;
const ABSENCE_NOTES = ["Medical leave", "College event", "Family reason"];
/** Asha's statuses in each course repeat these cycles, newest class first. */
const LOW_CYCLE = [
  "present",
  "absent",
  "present",
  "late",
  "absent",
  "present",
  "absent",
  "present",
  "present",
  "present",
];
const GOOD_CYCLE = [
  "present",
  "present",
  "late",
  "present",
  "present",
  "present",
  "absent",
  "present",
  "present",
  "present",
  "present",
];

interface HeldClass {
  slot: DemoSlot;
  dayOffset: number;
  endsAt: string;
}

/** The term's classes that have ended, newest first, without those on holidays. */
async function listHeldClasses({
  slots,
  term,
  calendar,
  logins,
}: DemoContext): Promise<HeldClass[]> {
  const holidayDates = new Set<string>();
  for (const year of new Set(
    [term.startsOn, calendar.getDate()].map((date) => Number(date.slice(0, 4))),
  )) {
    const { items } = await getData(
      logins.admin.api.GET("/holidays", { params: { query: { year } } }),
    );
    for (const { date } of items) holidayDates.add(date);
  }
  return Array.from({ length: MAX_HISTORY_DAYS }, (_, index) => -index)
    .filter((dayOffset) => calendar.getDate(dayOffset) >= term.startsOn)
    .filter((dayOffset) => !holidayDates.has(calendar.getDate(dayOffset)))
    .flatMap((dayOffset) =>
      slots
        .filter((slot) => slot.day === calendar.getWeekday(dayOffset))
        .map((slot) => ({ slot, dayOffset, endsAt: calendar.getInstant(dayOffset, slot.end) })),
    )
    .filter(({ endsAt }) => new Date(endsAt) < new Date());
}

export default async function loadAttendance(context: DemoContext): Promise<void> {
  const { calendar, courses, logins, random, sql, students, tenant, term } = context;
  const heldClasses = await listHeldClasses(context);
  const unmarkedClass = heldClasses.find(
    ({ slot, dayOffset }) => slot.course.id === courses.CS401.id && dayOffset < 0,
  );
  const absenceRates = new Map(
    students.map(({ id }) => [
      id,
      random.getFraction() < 0.07 ? 0.33 : random.getFraction() * 0.14,
    ]),
  );
  const loginClassCounts = new Map<string, number>();

  function pickStatus(studentId: string, courseId: string): string | undefined {
    if (studentId === logins.student.id) {
      const index = loginClassCounts.get(courseId) ?? 0;
      loginClassCounts.set(courseId, index + 1);
      const cycle = courseId === courses.MA201.id ? LOW_CYCLE : GOOD_CYCLE;
      return cycle[index % cycle.length];
    }
    if (random.getFraction() < (absenceRates.get(studentId) ?? 0)) return "absent";
    return random.getFraction() < 0.03 ? "late" : "present";
  }

  const records = heldClasses
    .filter((heldClass) => heldClass !== unmarkedClass)
    .flatMap(({ slot, dayOffset, endsAt }) => {
      const date = calendar.getDate(dayOffset);
      return slot.sections.flatMap((section) =>
        section.students.map((student) => {
          const status = pickStatus(student.id, slot.course.id);
          return {
            course_id: slot.course.id,
            section_id: section.id,
            student_id: student.id,
            marked_by: slot.faculty.id,
            marked_at: endsAt,
            date,
            status,
            note:
              status === "absent" && random.getFraction() < 0.2
                ? random.pickItem(ABSENCE_NOTES)
                : null,
          };
        }),
      );
    });

  await sql.query(
    `INSERT INTO attendance_records
       (tenant_id, course_id, section_id, student_id, marked_by, marked_at, updated_at, date, status, note)
     SELECT $1, course_id, section_id, student_id, marked_by, marked_at, marked_at, date, status, note
     FROM json_populate_recordset(NULL::attendance_records, $2)
     ON CONFLICT DO NOTHING`,
    [tenant.id, JSON.stringify(records)],
  );
  // A class counts as not marked only from the day on which its slot was created.
  await sql.query("UPDATE slots SET created_on = $2 WHERE tenant_id = $1", [
    tenant.id,
    term.startsOn,
  ]);
}
