import type { IconName } from "@/components/Icon";

export const IMPORT_KINDS = ["users", "courses", "timetable"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

interface ImportKindLabels {
  name: string;
  icon: IconName;
  summary: string;
  /** What one row is. */
  noun: { singular: string; plural: string };
  /** How a row finds its existing record. */
  matchRule: string;
  requiredColumns: string[];
  optionalColumns: string[];
}

export const IMPORT_KIND_LABELS: Record<ImportKind, ImportKindLabels> = {
  users: {
    name: "Users",
    icon: "people",
    summary: "Students and staff, with their sections",
    noun: { singular: "user", plural: "users" },
    matchRule:
      "A known email updates that person. Anyone new is a student unless the row says otherwise.",
    requiredColumns: ["Name", "Email"],
    optionalColumns: ["Role", "Roll number", "Section", "Year", "Additional sections", "Route"],
  },
  courses: {
    name: "Courses",
    icon: "book",
    summary: "Codes and titles, with who teaches and takes them",
    noun: { singular: "course", plural: "courses" },
    matchRule: "A known code updates that course. Add its faculty as users first.",
    requiredColumns: ["Code", "Title"],
    optionalColumns: ["Faculty", "Sections", "Year", "Term"],
  },
  timetable: {
    name: "Timetable",
    icon: "calendar",
    summary: "Weekly classes, checked for overlaps",
    noun: { singular: "class", plural: "classes" },
    matchRule:
      "The same course, section, day and start time updates that class. Add the courses first.",
    requiredColumns: ["Course code", "Day", "Start", "End", "Room"],
    optionalColumns: ["Sections", "Faculty", "Term"],
  },
};

export function isImportKind(value: unknown): value is ImportKind {
  return IMPORT_KINDS.some((kind) => kind === value);
}
