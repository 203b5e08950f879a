import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import type { Course } from "@/api/schema";
import type { QueryState } from "@/components/queryState";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { chooseMemberIds } from "../model/slots";
import { slotSchema, type SlotValues } from "../model/timetableForms";

export interface SlotForm {
  form: UseFormReturn<SlotValues>;
  /** The chosen course, which supplies the sections and faculty to choose from. */
  courseQuery: QueryState<Course>;
}

export function useSlotForm(defaultValues: SlotValues): SlotForm {
  const form = useForm<SlotValues>({ resolver: zodResolver(slotSchema), defaultValues });
  const { control, getValues, setValue, clearErrors } = form;
  const courseId = useWatch({ control, name: "courseId" });
  const { data, error, fetchStatus, refetch } = useCourse(courseId);
  const course = useSyncedRecord("course", courseId, data);

  useEffect(() => {
    if (!course) return;
    const { sectionIds, facultyId } = getValues();
    setValue("sectionIds", chooseMemberIds(sectionIds, course.sections));
    setValue("facultyId", chooseMemberIds([facultyId], course.faculty)[0] ?? "");
    clearErrors(["sectionIds", "facultyId"]);
  }, [clearErrors, course, getValues, setValue]);

  return { form, courseQuery: { data: course, error, fetchStatus, refetch } };
}
