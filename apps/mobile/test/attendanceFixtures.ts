import type {
  AttendanceSheet,
  CourseAttendance,
  EditableAttendance,
  Period,
  RecordGroup,
  SheetRecord,
} from "@/api/schema";

export const TODAY = "2027-01-11";

export const sheetKey = { courseId: "course", sectionIds: ["lecture"], date: TODAY };

export function createRecord(name: string, fields: Partial<SheetRecord> = {}): SheetRecord {
  return {
    studentId: name,
    name,
    rollNumber: null,
    status: "present",
    note: null,
    isSaved: false,
    ...fields,
  };
}

export function createSheet(fields: Partial<AttendanceSheet> = {}): AttendanceSheet {
  return {
    courseCode: "CS301",
    courseTitle: "Operating Systems",
    sectionNames: ["CSE 3A"],
    editableUntil: "2027-01-18",
    isMarked: false,
    updatedAt: null,
    records: [createRecord("Asha"), createRecord("José")],
    ...fields,
  };
}

export function createRecordGroup(fields: Partial<RecordGroup> = {}): RecordGroup {
  return {
    courseId: "course",
    sectionId: "lecture",
    date: TODAY,
    status: "absent",
    note: null,
    updatedAt: "version-1",
    studentIndexes: [0],
    ...fields,
  };
}

/** Asha and José attend the lecture; José and Mei attend the lab. */
export function createEditable(fields: Partial<EditableAttendance> = {}): EditableAttendance {
  const course = { courseId: "course", courseCode: "CS301", courseTitle: "Operating Systems" };
  return {
    startsOn: "2027-01-04",
    editWindowDays: 7,
    classes: [
      { ...course, sectionId: "lecture", sectionName: "CSE 3A" },
      { ...course, sectionId: "lab", sectionName: "Lab 1" },
    ],
    students: ["Asha", "José", "Mei"].map((name) => ({ id: name, name, rollNumber: null })),
    memberGroups: [
      { sectionId: "lecture", startsOn: null, endsOn: null, studentIndexes: [0, 1] },
      { sectionId: "lab", startsOn: null, endsOn: null, studentIndexes: [2, 1] },
    ],
    recordGroups: [],
    ...fields,
  };
}

export const currentPeriod: Period = {
  slotId: "slot",
  originalDate: TODAY,
  date: TODAY,
  start: "09:00",
  end: "10:00",
  room: "B-204",
  courseId: "course",
  courseCode: "CS301",
  courseTitle: "Operating Systems",
  facultyId: "faculty",
  facultyName: "Dr. Meera Nair",
  sections: [{ id: "lecture", name: "CSE 3A" }],
  status: "scheduled",
  change: null,
  updatedAt: "version-1",
};

export const courseBelowMinimum: CourseAttendance = {
  courseId: "course",
  courseCode: "MA201",
  courseTitle: "Probability",
  isCurrent: true,
  attendedCount: 14,
  totalCount: 20,
  percentage: 70,
  isBelowMinimum: true,
  classesToAttend: 4,
  classesToSpare: 0,
};
