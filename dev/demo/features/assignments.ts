import type { User } from "../accounts";
import { getData } from "../api";
import type { DemoContext, DemoCourse } from "../context";
import { drawHandwrittenPage, uploadPhoto } from "../photos";
import { DEMO_ASSIGNMENTS, type DemoAssignment, FEEDBACK_COMMENTS } from "../samples/assignments";

const HOUR_MS = 3_600_000;
const DAYS_UNTIL_DUE = 7;
const LATE_FRACTION = 0.08;

interface SubmissionRow {
  student_id: string;
  text: string;
  submitted_at: string;
  marks: number | null;
  feedback: string | null;
}

/** Late work arrives within 10 hours after `dueAt`, other work within 60 hours before it or now. */
function pickSubmissionTime({ random }: DemoContext, dueAt: string, isLate: boolean): string {
  const dueTime = Date.parse(dueAt);
  const time = isLate
    ? dueTime + (1 + 9 * random.getFraction()) * HOUR_MS
    : Math.min(dueTime, Date.now()) - 60 * random.getFraction() * HOUR_MS;
  return new Date(Math.min(time, Date.now())).toISOString();
}

function buildClassmateRows(
  context: DemoContext,
  definition: DemoAssignment,
  classmates: User[],
  dueAt: string,
): SubmissionRow[] {
  const { random } = context;
  const { submittedFraction, gradedFraction, maxMarks, answers, dueDayOffset } = definition;
  const submitters = classmates.filter(() => random.getFraction() < submittedFraction);
  return submitters.map((student, index) => {
    const isGraded = index < submitters.length * gradedFraction;
    const isLate = dueDayOffset < 0 && random.getFraction() < LATE_FRACTION;
    return {
      student_id: student.id,
      text: random.pickItem(answers),
      submitted_at: pickSubmissionTime(context, dueAt, isLate),
      marks: isGraded ? random.getInteger(maxMarks, 2 * maxMarks) / 2 : null,
      feedback: isGraded ? random.pickItem(FEEDBACK_COMMENTS) : null,
    };
  });
}

/** Uploads the pages as `student` and attaches them to that student's submission. */
async function attachPages(
  { getClient, sql, tenant }: DemoContext,
  assignmentId: string,
  student: User,
  pages: Buffer[],
): Promise<void> {
  const api = await getClient(student);
  const attachmentIds = await Promise.all(pages.map((page) => uploadPhoto(api, page)));
  await sql.query(
    `INSERT INTO submission_attachments (tenant_id, submission_id, attachment_id, position)
     SELECT $1, s.id, a.id, a.position
     FROM submissions s, unnest($4::uuid[]) WITH ORDINALITY AS a (id, position)
     WHERE s.assignment_id = $2 AND s.student_id = $3`,
    [tenant.id, assignmentId, student.id, attachmentIds],
  );
}

async function createAssignment(
  { calendar, getClient, sql }: DemoContext,
  course: DemoCourse,
  { title, instructions, maxMarks, dueDayOffset, dueTime }: DemoAssignment,
): Promise<{ id: string; dueAt: string }> {
  const api = await getClient(course.faculty);
  const dueAt = new Date(Date.parse(calendar.getInstant(dueDayOffset, dueTime)) + 59_999);
  const body = { courseId: course.id, title, instructions, maxMarks, dueAt: dueAt.toISOString() };
  const assignment = await getData(api.POST("/assignments", { body }));
  const createdAt = calendar.getInstant(Math.min(dueDayOffset - DAYS_UNTIL_DUE, -3), "10:15");
  await sql.query("UPDATE assignments SET created_at = $2 WHERE id = $1", [
    assignment.id,
    createdAt,
  ]);
  await sql.query("UPDATE notices SET created_at = $2, read = true WHERE target_id = $1", [
    assignment.id,
    createdAt,
  ]);
  return assignment;
}

async function loadAssignment(context: DemoContext, definition: DemoAssignment): Promise<void> {
  const { courses, logins, sql, tenant } = context;
  const { answers, ownWork, pages } = definition;
  const course = courses[definition.courseCode];
  const { id, dueAt } = await createAssignment(context, course, definition);

  const classmates = course.students.filter((student) => student.id !== logins.student.id);
  const rows = buildClassmateRows(context, definition, classmates, dueAt);
  if (ownWork) {
    rows.unshift({
      student_id: logins.student.id,
      text: answers[0],
      submitted_at: pickSubmissionTime(context, dueAt, ownWork.isLate ?? false),
      marks: ownWork.marks ?? null,
      feedback: ownWork.feedback ?? null,
    });
  }
  await sql.query(
    `INSERT INTO submissions (id, tenant_id, assignment_id, student_id, text, submitted_at, marks, feedback)
     SELECT gen_random_uuid(), $1, $2, student_id, text, submitted_at, marks, feedback
     FROM json_populate_recordset(NULL::submissions, $3)`,
    [tenant.id, id, JSON.stringify(rows)],
  );

  if (!pages) return;
  // The first submissions that a grader opens, which include the test student's own.
  const photoRows = rows.filter((row, index) => index === 0 || row.marks === null).slice(0, 4);
  const images = pages.map((lines) => drawHandwrittenPage(lines));
  for (const student of course.students) {
    const hasPhotos = photoRows.some((row) => row.student_id === student.id);
    if (hasPhotos) await attachPages(context, id, student, images);
  }
}

export default async function loadAssignments(context: DemoContext): Promise<void> {
  for (const definition of DEMO_ASSIGNMENTS) await loadAssignment(context, definition);
}
