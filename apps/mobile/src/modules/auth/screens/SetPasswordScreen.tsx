import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { getData } from "@/api/client";
import type { Tokens } from "@/api/sessionStorage";
import { useSessionStore } from "@/api/stores";
import { Callout } from "@/components/Callout";
import { FormField, FormTextField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { FormScreen } from "@/components/FormScreen";
import { showToast } from "@/components/toast";
import { useTenantClient } from "@/modules/tenants/hooks/useTenantClient";

import { EMAIL_INPUT_PROPS } from "../components/emailInputProps";
import { PASSWORD_HINT, setPasswordSchema, type SetPasswordValues } from "../model/authForms";
import { showFormError } from "../model/showFormError";

export function SetPasswordScreen(): ReactElement {
  const { email = "", source } = useLocalSearchParams<{ email?: string; source?: "reset" }>();
  const { tenant, client } = useTenantClient();
  const startSession = useSessionStore((state) => state.start);
  const form = useForm<SetPasswordValues>({
    resolver: zodResolver(setPasswordSchema),
    defaultValues: { email, setupCode: "", password: "" },
  });
  const { control } = form;
  const { errors, isSubmitting } = form.formState;

  async function signIn(tokens: Tokens): Promise<void> {
    try {
      await startSession(tenant.apiBaseUrl, tokens);
    } catch {
      // The code is spent, so submitting this form again could only fail.
      showToast("Your password is set. Sign in to continue.");
      router.dismissTo("/sign-in");
    }
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      const body = { ...values, tenantId: tenant.id };
      await signIn(await getData(client.POST("/auth/set-password", { body })));
    } catch (error) {
      showFormError(form, error, { invalid_setup_code: "setupCode", account_not_found: "email" });
    }
  });

  return (
    <FormScreen
      title="Set your password"
      eyebrow={tenant.name}
      submitLabel="Set password"
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
    >
      {source === "reset" ? (
        <Callout
          tone="primary"
          icon="mail-outline"
          title="Check your email"
          message={`If ${email} has an account, a code is on its way. It works for one hour.`}
        />
      ) : (
        <Callout
          tone="primary"
          icon="key-outline"
          message="Enter the code from your administrator or your email, then choose a password that only you know."
        />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="Email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("setupCode")}
      />
      <FormTextField
        control={control}
        name="setupCode"
        label="Setup code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField control={control} name="password">
        {(field) => (
          <PasswordField
            {...field}
            label="New password"
            hint={PASSWORD_HINT}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={() => void submit()}
          />
        )}
      </FormField>
    </FormScreen>
  );
}
