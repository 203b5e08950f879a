import { useState } from "react";

import type { PickerSource } from "@/components/form/pickerOptions";
import { useSyncedList } from "@/sync/usePendingWrites";

import { toCourseOption } from "../model/courseLabels";
import { useCourses, type CourseFilter } from "./courseQueries";

/** The options of a course picker, searched on the server. `filter.scope` defaults to "active". */
export function useCourseOptions(filter?: CourseFilter): PickerSource {
  const [search, setSearch] = useState("");
  const query = useCourses({ scope: "active", ...filter, search });
  const courses = useSyncedList("course", query.data, () => !search) ?? [];
  return {
    options: courses.filter((course) => !course.isDeleted).map(toCourseOption),
    remote: { query, onSearchChange: setSearch },
    emptyMessage: "No courses yet",
  };
}
