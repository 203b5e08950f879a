import type { Section } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { formatCount } from "@/components/formatCount";

/** "Year 3 · 60 students" */
export function describeSection({ year, studentCount }: Section): string {
  const students = studentCount === 0 ? "No students" : formatCount(studentCount, "student");
  return `Year ${year} · ${students}`;
}

export function toSectionOption(section: Section): PickerOption {
  return { value: section.id, label: section.name, description: describeSection(section) };
}
