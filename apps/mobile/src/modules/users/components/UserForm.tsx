import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";

import { Callout } from "@/components/Callout";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormField, FormTextField } from "@/components/form/FormField";
import type { PickerOption } from "@/components/form/pickerOptions";
import { FormScreen } from "@/components/FormScreen";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { ROLE_LABELS } from "@/modules/auth/model/roles";

import {
  describeSideEffect,
  roleSchema,
  userFormSchema,
  type LabelsById,
  type UserFormValues,
} from "../model/userForm";
import { FacultyFields, StudentFields } from "./RoleFields";

const ROLE_OPTIONS = roleSchema.options.map((value) => ({ value, label: ROLE_LABELS[value] }));

export interface UserSubmission {
  values: UserFormValues;
  labels: LabelsById;
  form: UseFormReturn<UserFormValues>;
  /** Leaves the screen without asking about unsaved changes. */
  closeForm(): void;
}

interface UserFormProps {
  isNew: boolean;
  initialValues: UserFormValues;
  initialLabels: LabelsById;
  onSubmit(submission: UserSubmission): Promise<void>;
}

export function UserForm({
  isNew,
  initialValues,
  initialLabels,
  onSubmit,
}: UserFormProps): ReactElement {
  const form = useForm<UserFormValues>({
    resolver: zodResolver(userFormSchema),
    defaultValues: initialValues,
  });
  const { control, formState } = form;
  const [role, sectionId] = useWatch({ control, name: ["role", "sectionId"] });
  const [chosenLabels, setChosenLabels] = useState<LabelsById>({});
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  const labels = { ...initialLabels, ...chosenLabels };
  const sideEffect = isNew ? null : describeSideEffect(initialValues, { role, sectionId });

  function rememberLabels(options: readonly PickerOption[]): void {
    const entries = options.map(({ value, label }) => [value, label]);
    setChosenLabels({ ...chosenLabels, ...Object.fromEntries(entries) });
  }

  function closeForm(): void {
    allowLeave();
    router.back();
  }

  const submit = form.handleSubmit((values) => onSubmit({ values, labels, form, closeForm }));
  const roleFieldsProps = { control, labels, onChoose: rememberLabels };

  return (
    <FormScreen
      title={isNew ? "New user" : "Edit user"}
      submitLabel={isNew ? "Add user" : "Save"}
      isSubmitting={formState.isSubmitting}
      onSubmit={() => void submit()}
    >
      <FormField control={control} name="role">
        {(field) => <ChoiceField {...field} label="Role" options={ROLE_OPTIONS} />}
      </FormField>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        hint={isNew ? "They choose their own password with a setup code." : undefined}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {role === "student" && <StudentFields {...roleFieldsProps} />}
      {role === "faculty" && <FacultyFields {...roleFieldsProps} />}
      {role === "admin" && (
        <Callout
          icon="shield-checkmark"
          message="Administrators can see and change everything in this institution."
        />
      )}
      {sideEffect && <Callout tone="warning" message={sideEffect} />}
    </FormScreen>
  );
}
