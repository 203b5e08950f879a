import type { Section } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";

/** "Year 3 · 60 students" */
export function describeSection({ year, studentCount }: Section): string {
  const students = studentCount === 1 ? "1 student" : `${studentCount || "No"} students`;
  return `Year ${year} · ${students}`;
}

export function toSectionOption(section: Section): PickerOption {
  return { value: section.id, label: section.name, description: describeSection(section) };
}
