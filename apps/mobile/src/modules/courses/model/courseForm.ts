import { z } from "zod";

import type { Course, CourseLink } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";

export const courseSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, "Enter a code, like CS301.")
    .max(40, "Use 40 characters or fewer."),
  title: z.string().trim().min(1, "Enter a title.").max(200, "Use 200 characters or fewer."),
  termId: z.string().nullable(),
  facultyIds: z.array(z.string()),
  sectionIds: z.array(z.string()),
});
export type CourseValues = z.infer<typeof courseSchema>;

export function toCourseValues({
  code,
  title,
  termId,
  facultyIds,
  sectionIds,
}: Course): CourseValues {
  return { code, title, termId, facultyIds, sectionIds };
}

export function toLinkOptions(links: readonly CourseLink[] = []): PickerOption[] {
  return links.map(({ id, name }) => ({ value: id, label: name }));
}

/** Omits the ids that have no entry in `options`. */
export function toLinks(ids: readonly string[], options: readonly PickerOption[]): CourseLink[] {
  return ids.flatMap((id) => {
    const option = options.find(({ value }) => value === id);
    return option ? [{ id, name: option.label }] : [];
  });
}
