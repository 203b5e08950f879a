import type { ReactElement } from "react";

import type { FieldProps } from "@/components/form/FieldFrame";
import { SelectField } from "@/components/form/SelectField";

import { useCourse, type CourseFilter } from "../hooks/courseQueries";
import { useCourseOptions } from "../hooks/useCourseOptions";
import { toCourseOption } from "../model/courseLabels";

interface CoursePickerFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (courseId: string | null) => void;
  filter?: CourseFilter;
  placeholder?: string;
  clearable?: boolean;
}

export function CoursePickerField({ filter, ...field }: CoursePickerFieldProps): ReactElement {
  const source = useCourseOptions(filter);
  const selectedCourse = useCourse(field.value).data;
  return (
    <SelectField
      placeholder="Choose a course"
      {...field}
      {...source}
      selectedOptions={selectedCourse && [toCourseOption(selectedCourse)]}
    />
  );
}
