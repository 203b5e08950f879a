import type { Course, EditableClass, Period } from "@/api/schema";
import { formatSections, getPeriodKey } from "@/modules/timetable/model/periods";
import { formatTimeRange } from "@/time/format";

/** A row of the list from which staff choose a sheet. */
export interface ClassChoice {
  id: string;
  group: string;
  title: string;
  subtitle: string;
  courseId: string;
  sectionIds: string[];
}

export function buildPeriodChoice(period: Period): ClassChoice {
  return {
    id: getPeriodKey(period),
    group: "On the timetable",
    title: period.courseTitle,
    subtitle: `${formatTimeRange(period.start, period.end)} · ${formatSections(period)}`,
    courseId: period.courseId,
    sectionIds: period.sections.map(({ id }) => id),
  };
}

export function buildClassChoice(item: EditableClass): ClassChoice {
  return {
    id: `${item.courseId}/${item.sectionId}`,
    group: "All classes",
    title: item.courseTitle,
    subtitle: `${item.courseCode} · ${item.sectionName}`,
    courseId: item.courseId,
    sectionIds: [item.sectionId],
  };
}

export function buildCourseChoices({ id, code, title, sections }: Course): ClassChoice[] {
  return sections.map((section) =>
    buildClassChoice({
      courseId: id,
      courseCode: code,
      courseTitle: title,
      sectionId: section.id,
      sectionName: section.name,
    }),
  );
}
