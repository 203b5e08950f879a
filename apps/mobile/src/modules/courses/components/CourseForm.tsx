import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Course } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { FormField, FormTextField } from "@/components/form/FormField";
import { MultiSelectField } from "@/components/form/MultiSelectField";
import { FormScreen } from "@/components/FormScreen";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useServices } from "@/device/services";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";
import { TermPickerField } from "@/modules/terms/components/TermPickerField";
import { useTerms } from "@/modules/terms/hooks/termQueries";
import { useUserOptions } from "@/modules/users/hooks/useUserOptions";
import { useWrite } from "@/sync/useWrite";

import { courseSchema, toLinkOptions, toLinks, type CourseValues } from "../model/courseForm";
import {
  buildCreateCourseWrite,
  buildDeleteCourseWrite,
  buildUpdateCourseWrite,
} from "../model/courseWrites";

interface CourseFormProps {
  /** Undefined for a new course. */
  course?: Course;
  /** A change replaces the values of the fields that the user has not edited. */
  initialValues: CourseValues;
}

export function CourseForm({ course, initialValues }: CourseFormProps): ReactElement {
  const { createId } = useServices();
  const write = useWrite();
  const form = useForm<CourseValues>({
    resolver: zodResolver(courseSchema),
    values: initialValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const hasEdits = Object.keys(dirtyFields).length > 0;
  const { allowLeave } = useUnsavedChangesGuard(hasEdits);
  // Held from the first edit on, so that a change by someone else after it is a conflict.
  const [baseUpdatedAt, setBaseUpdatedAt] = useState(course?.updatedAt);
  if (!hasEdits && baseUpdatedAt !== course?.updatedAt) setBaseUpdatedAt(course?.updatedAt);

  const { terms } = useTerms();
  const facultySource = useUserOptions({ role: "faculty" });
  const sectionSource = useSectionOptions();
  const savedFaculty = toLinkOptions(course?.faculty);
  const savedSections = toLinkOptions(course?.sections);

  const submit = form.handleSubmit(async (values) => {
    const references = {
      term: terms?.find(({ id }) => id === values.termId),
      faculty: toLinks(values.facultyIds, [...savedFaculty, ...facultySource.options]),
      sections: toLinks(values.sectionIds, [...savedSections, ...sectionSource.options]),
    };
    const options = { form, successMessage: "Course saved", handledCodes: ["slot_overlap"] };
    const baseCourse = course && { ...course, updatedAt: baseUpdatedAt ?? course.updatedAt };
    const outcome = baseCourse
      ? await write(buildUpdateCourseWrite(baseCourse, values, references), options)
      : await write(buildCreateCourseWrite(createId(), values, references), options);
    if (outcome.status !== "rejected") {
      allowLeave();
      router.back();
    } else if (outcome.error.code === "slot_overlap") {
      form.setError("termId", { message: outcome.error.title });
    }
  });

  const deleteCourse = async (savedCourse: Course): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Delete ${savedCourse.code}?`,
      message: "Its timetable slots and content are deleted for good. Attendance records are kept.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await write(buildDeleteCourseWrite(savedCourse), {
      successMessage: "Course deleted",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    // The screen underneath may be the deleted course's own.
    router.dismissTo("/courses/all");
  };

  return (
    <FormScreen
      title={course ? "Edit course" : "New course"}
      submitLabel="Save course"
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="e.g. CS301"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("title")}
      />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="e.g. Operating Systems"
        autoCapitalize="words"
      />
      <FormField control={form.control} name="facultyIds">
        {(field) => (
          <MultiSelectField
            {...field}
            {...facultySource}
            label="Faculty"
            placeholder="Choose who teaches it"
            selectedOptions={savedFaculty}
          />
        )}
      </FormField>
      <FormField control={form.control} name="sectionIds">
        {(field) => (
          <MultiSelectField
            {...field}
            {...sectionSource}
            label="Sections"
            placeholder="Choose who takes it"
            selectedOptions={savedSections}
          />
        )}
      </FormField>
      <FormField control={form.control} name="termId">
        {(field) => (
          <TermPickerField
            {...field}
            label="Term"
            placeholder="No term"
            hint="A course without a term runs all year."
            clearable
          />
        )}
      </FormField>
      {course && (
        <Button
          label="Delete course"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => void deleteCourse(course)}
        />
      )}
    </FormScreen>
  );
}
