import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { useApi } from "@/api/account";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { FormField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/components/toast";

import { changePasswordSchema, PASSWORD_HINT, type ChangePasswordValues } from "../model/authForms";
import { showFormError } from "../model/showFormError";

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const api = useApi();
  const form = useForm<ChangePasswordValues>({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (body) => {
    try {
      await api.POST("/auth/change-password", { body });
      showToast("Password changed");
      onClose();
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Change password"
      subtitle="Your other devices will be signed out."
      hasUnsavedChanges={isDirty}
      footer={<Button label="Save password" loading={isSubmitting} onPress={() => void submit()} />}
    >
      <FormField control={form.control} name="currentPassword">
        {(field) => (
          <PasswordField
            {...field}
            label="Current password"
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("newPassword")}
          />
        )}
      </FormField>
      <FormField control={form.control} name="newPassword">
        {(field) => (
          <PasswordField
            {...field}
            label="New password"
            hint={PASSWORD_HINT}
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={() => void submit()}
          />
        )}
      </FormField>
      {errors.root?.message && <Callout tone="danger" message={errors.root.message} />}
    </Sheet>
  );
}
