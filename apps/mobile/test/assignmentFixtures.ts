import type { Assignment, Submission, SubmissionRosterEntry } from "@/api/schema";

/** Due on the test clock's day at 23:59 in Asia/Kolkata. */
export function createAssignment(fields: Partial<Assignment> = {}): Assignment {
  return {
    id: "assignment",
    tenantId: "tenant",
    courseId: "course",
    courseCode: "CS301",
    courseTitle: "Operating Systems",
    title: "Paging worksheet",
    instructions: "Count the page faults.",
    dueAt: "2027-01-11T18:29:59.999Z",
    maxMarks: 10,
    createdBy: "faculty",
    updatedAt: "version-1",
    submission: null,
    progress: null,
    ...fields,
  };
}

export const PAST_DUE_AT = "2027-01-10T11:30:59.999Z";

export function createSubmission(fields: Partial<Submission> = {}): Submission {
  return {
    id: "submission",
    assignmentId: "assignment",
    studentId: "student",
    text: "Ten faults.",
    attachmentIds: [],
    submittedAt: "2027-01-10T06:30:00Z",
    late: false,
    marks: null,
    feedback: null,
    status: "submitted",
    updatedAt: "version-1",
    ...fields,
  };
}

/** `name` is also the id of the student and of the submission. */
export function createRosterEntry(
  name: string,
  submissionFields: Partial<Submission> | null = {},
): SubmissionRosterEntry {
  return {
    studentId: name,
    name,
    rollNumber: null,
    sectionId: "section",
    sectionName: "CSE 3A",
    submission:
      submissionFields && createSubmission({ id: name, studentId: name, ...submissionFields }),
  };
}
