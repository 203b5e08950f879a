import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { hasErrorCode } from "@/api/ApiError";
import { Callout } from "@/components/Callout";
import { EmptyState } from "@/components/EmptyState";
import { FormTextField } from "@/components/form/FormField";
import { FormScreen } from "@/components/FormScreen";
import { Screen } from "@/components/Screen";
import { TextLink } from "@/components/TextLink";
import { useTenantClient } from "@/modules/tenants/hooks/useTenantClient";

import { EMAIL_INPUT_PROPS } from "../components/emailInputProps";
import { forgotPasswordSchema, type ForgotPasswordValues } from "../model/authForms";
import { showFormError } from "../model/showFormError";

const TITLE = "Reset your password";

export function ForgotPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const { tenant, client } = useTenantClient();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);
  const form = useForm<ForgotPasswordValues>({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: params.email ?? "" },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await client.POST("/auth/forgot-password", { body: { tenantId: tenant.id, email } });
      router.replace({ pathname: "/set-password", params: { email, source: "reset" } });
    } catch (error) {
      if (hasErrorCode(error, "mail_not_configured")) setIsMailUnavailable(true);
      else showFormError(form, error, { account_not_found: "email" });
    }
  });

  function openCodeForm(): void {
    router.replace({ pathname: "/set-password", params: { email: form.getValues("email") } });
  }

  if (isMailUnavailable) {
    return (
      <Screen title={TITLE} eyebrow={tenant.name}>
        <EmptyState
          icon="key-outline"
          title="Ask your administrator for a code"
          message={`${tenant.name} doesn't send email from Semestra. An administrator can give you a setup code in a moment.`}
          action={{ label: "I have a code", onPress: openCodeForm }}
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      title={TITLE}
      eyebrow={tenant.name}
      submitLabel="Email me a code"
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
    >
      <Callout
        tone="primary"
        icon="mail-outline"
        message="We'll email you a code that lets you choose a new password."
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <TextLink label="I already have a code" onPress={openCodeForm} />
    </FormScreen>
  );
}
