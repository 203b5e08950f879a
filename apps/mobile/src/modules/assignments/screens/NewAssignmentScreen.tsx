import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FormField } from "@/components/form/FormField";
import { FormScreen } from "@/components/FormScreen";
import { navigateBackOrReplace } from "@/components/navigateBack";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useServices } from "@/device/services";
import { CoursePickerField } from "@/modules/courses/components/CoursePickerField";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { useWrite } from "@/sync/useWrite";
import { useTimeZone, useToday } from "@/time/hooks";

import { AssignmentFields } from "../components/AssignmentFields";
import {
  assignmentFormSchema,
  type AssignmentValues,
  createDefaultValues,
} from "../model/assignmentForm";
import { buildCreateAssignmentWrite } from "../model/assignmentWrites";

export function NewAssignmentScreen(): ReactElement {
  const { courseId = "" } = useLocalSearchParams<{ courseId?: string }>();
  const { createId } = useServices();
  const timeZone = useTimeZone();
  const write = useWrite();
  const form = useForm<AssignmentValues>({
    resolver: zodResolver(assignmentFormSchema),
    defaultValues: createDefaultValues(courseId, useToday()),
  });
  const { control, formState } = form;
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);
  const course = useCourse(useWatch({ control, name: "courseId" })).data;

  const submit = form.handleSubmit(async (values) => {
    const outcome = await write(buildCreateAssignmentWrite(createId(), values, course, timeZone), {
      form,
      successMessage: "Assignment published",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    navigateBackOrReplace(`/courses/${values.courseId}/assignments`);
  });

  return (
    <FormScreen
      title="New assignment"
      submitLabel="Publish"
      onSubmit={() => void submit()}
      isSubmitting={formState.isSubmitting}
    >
      <FormField control={control} name="courseId">
        {(field) => <CoursePickerField {...field} label="Course" />}
      </FormField>
      <AssignmentFields control={control} />
    </FormScreen>
  );
}
