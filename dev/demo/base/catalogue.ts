import { RIVERSIDE_LOGINS } from "../institutions";

export const CLASS_SECTIONS = [
  { name: "CSE 3A", year: 3, studentCount: 60, department: "CS", firstRollIndex: 1, room: "B-204" },
  {
    name: "CSE 3B",
    year: 3,
    studentCount: 58,
    department: "CS",
    firstRollIndex: 61,
    room: "B-206",
  },
  { name: "CSE 4A", year: 4, studentCount: 46, department: "CS", firstRollIndex: 1, room: "A-301" },
  { name: "CSE 2A", year: 2, studentCount: 52, department: "CS", firstRollIndex: 1, room: "A-205" },
  { name: "ECE 2A", year: 2, studentCount: 44, department: "EC", firstRollIndex: 1, room: "C-104" },
  { name: "ME 1A", year: 1, studentCount: 41, department: "ME", firstRollIndex: 1, room: "D-102" },
] as const;

/** Each holds the students of `parent` from `startIndex` up to, but excluding, `endIndex`. */
export const LAB_BATCHES = [
  { name: "CSE 3A Lab 1", year: 3, parent: "CSE 3A", startIndex: 0, endIndex: 30 },
  { name: "CSE 3A Lab 2", year: 3, parent: "CSE 3A", startIndex: 30, endIndex: 60 },
] as const;

export type ClassSection = (typeof CLASS_SECTIONS)[number];
export type SectionName = ClassSection["name"] | (typeof LAB_BATCHES)[number]["name"];

interface CourseDefinition {
  title: string;
  facultyName: string;
  sectionNames: SectionName[];
}

function defineCourse(
  title: string,
  facultyName: string,
  ...sectionNames: SectionName[]
): CourseDefinition {
  return { title, facultyName, sectionNames };
}

export const COURSES = {
  CS301: defineCourse("Operating Systems", RIVERSIDE_LOGINS.faculty.name, "CSE 3A", "CSE 3B"),
  CS302: defineCourse("Database Systems", "Prof. Imran Khan", "CSE 3A", "CSE 3B"),
  CS303: defineCourse("Computer Networks", "Dr. Vikram Iyer", "CSE 3A", "CSE 3B"),
  MA201: defineCourse("Probability", "Dr. Lena Fischer", "CSE 3A", "CSE 3B"),
  HS210: defineCourse("Professional Ethics", "Prof. Anita D'Souza", "CSE 3A", "CSE 3B"),
  CS351: defineCourse("Networks Lab", "Ms. Kavya Menon", "CSE 3A Lab 1", "CSE 3A Lab 2"),
  CS401: defineCourse("Compilers", RIVERSIDE_LOGINS.faculty.name, "CSE 4A"),
  CS402: defineCourse("Machine Learning", "Dr. Sanjay Kulkarni", "CSE 4A"),
  CS403: defineCourse("Distributed Systems", "Dr. Vikram Iyer", "CSE 4A"),
  HS401: defineCourse(
    "Entrepreneurship, Innovation and Intellectual Property Management",
    "Prof. Anita D'Souza",
    "CSE 4A",
  ),
  CS201: defineCourse("Data Structures", "Dr. Sanjay Kulkarni", "CSE 2A"),
  CS202: defineCourse("Object-Oriented Programming", "Ms. Kavya Menon", "CSE 2A"),
  MA203: defineCourse("Discrete Mathematics", "Dr. Lena Fischer", "CSE 2A"),
  EC201: defineCourse("Digital Logic", "Dr. Harpreet Gill", "CSE 2A", "ECE 2A"),
  EC202: defineCourse("Signals and Systems", "Dr. Lakshminarayanan Venkatasubramanian", "ECE 2A"),
  EC203: defineCourse("Analogue Circuits", "Mr. Joseph Mathew", "ECE 2A"),
  MA202: defineCourse("Linear Algebra", "Dr. Ritu Banerjee", "ECE 2A"),
  MA101: defineCourse("Calculus", "Dr. Ritu Banerjee", "ME 1A"),
  PH101: defineCourse("Engineering Physics", "Mr. Joseph Mathew", "ME 1A"),
  ME101: defineCourse("Engineering Mechanics", "Prof. Suresh Patil", "ME 1A"),
  ME102: defineCourse("Engineering Drawing", "Prof. Suresh Patil", "ME 1A"),
};

export type CourseCode = keyof typeof COURSES;

export const COURSE_CODES = Object.keys(COURSES) as CourseCode[];
