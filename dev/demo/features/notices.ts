import type { NewAnnouncement } from "../../../apps/mobile/src/api/schema";
import { getData } from "../api";
import type { DemoContext } from "../context";

/** Runs after every feature that creates notices. */
export const order = 9;

export default async function loadNotices(context: DemoContext): Promise<void> {
  const { calendar, logins, sections, sql, tenant } = context;
  const announcements: (NewAnnouncement & { dayOffset: number })[] = [
    {
      dayOffset: -6,
      title: "Library hours during mid-terms",
      body: "The central library stays open until 22:00 on weekdays and 18:00 on Saturdays until the examinations end. Bring your college ID after 19:00.",
      audience: { type: "everyone" },
    },
    {
      dayOffset: -2,
      title: "Internal marks are due next week",
      body: "Please finish grading the first round of assignments, so that departments can publish internal marks.",
      audience: { type: "role", role: "faculty" },
    },
    {
      dayOffset: -1,
      title: "Summer internship fair",
      body: "Twenty-two companies will visit the main auditorium next month to meet third-year students.\n\nRegister at the placement office, and bring three printed copies of your CV. Classes that clash with your interviews will be excused.",
      audience: { type: "sections", sectionIds: [sections["CSE 3A"].id, sections["CSE 3B"].id] },
    },
  ];

  for (const { dayOffset, ...body } of announcements) {
    const { id } = await getData(logins.admin.api.POST("/announcements", { body }));
    await sql.query(
      `WITH announcement AS (UPDATE announcements SET created_at = $2 WHERE id = $1)
       UPDATE notices SET created_at = $2 WHERE target_id = $1::uuid::text`,
      [id, calendar.getInstant(dayOffset, "16:20")],
    );
  }

  await sql.query("UPDATE notices SET read = true WHERE tenant_id = $1 AND created_at < $2", [
    tenant.id,
    calendar.getInstant(-1, "00:00"),
  ]);
}
