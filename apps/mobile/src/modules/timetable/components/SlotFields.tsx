import { router } from "expo-router";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import type { Course } from "@/api/schema";
import { Callout } from "@/components/Callout";
import { FormField } from "@/components/form/FormField";
import { MultiSelectField } from "@/components/form/MultiSelectField";
import { SelectField } from "@/components/form/SelectField";
import { QueryView } from "@/components/QueryView";
import { SkeletonCards } from "@/components/Skeleton";
import { CoursePickerField } from "@/modules/courses/components/CoursePickerField";
import { toLinkOptions } from "@/modules/courses/model/courseForm";

import { useRooms } from "../hooks/slotQueries";
import type { SlotForm } from "../hooks/useSlotForm";
import type { SlotValues } from "../model/timetableForms";
import { RoomField } from "./RoomField";
import { TimeRangeFields } from "./TimeRangeFields";
import { WeekdayField } from "./WeekdayField";

export function SlotFields({ form: { control }, courseQuery }: SlotForm): ReactElement {
  const rooms = useRooms().data;
  const courseId = useWatch({ control, name: "courseId" });
  return (
    <>
      <FormField control={control} name="courseId">
        {(field) => <CoursePickerField {...field} label="Course" />}
      </FormField>
      {courseId !== "" && (
        <QueryView query={courseQuery} skeleton={<SkeletonCards count={2} height={72} />}>
          {(course) => <CourseMemberFields control={control} course={course} />}
        </QueryView>
      )}
      <FormField control={control} name="day">
        {(field) => <WeekdayField {...field} label="Day" />}
      </FormField>
      <TimeRangeFields control={control} />
      <FormField control={control} name="room">
        {(field) => <RoomField {...field} rooms={rooms} />}
      </FormField>
    </>
  );
}

function CourseMemberFields({
  control,
  course,
}: {
  control: Control<SlotValues>;
  course: Course;
}): ReactElement {
  return (
    <>
      {(course.sections.length === 0 || course.faculty.length === 0) && (
        <Callout
          tone="warning"
          message={`${course.code} needs a section and a faculty member before it can have a slot.`}
          action={{
            label: "Edit course",
            onPress: () => router.push(`/courses/${course.id}/edit`),
          }}
        />
      )}
      <FormField control={control} name="sectionIds">
        {(field) => (
          <MultiSelectField
            {...field}
            label="Sections"
            hint={course.sections.length > 1 ? "Choose several for a combined lecture." : undefined}
            options={toLinkOptions(course.sections)}
            emptyMessage="This course has no sections"
          />
        )}
      </FormField>
      <FormField control={control} name="facultyId">
        {(field) => (
          <SelectField
            {...field}
            label="Faculty member"
            options={toLinkOptions(course.faculty)}
            emptyMessage="This course has no faculty"
          />
        )}
      </FormField>
    </>
  );
}
