import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { getData } from "@/api/client";
import type { RejectionReason } from "@/api/connection";
import { useSessionStore } from "@/api/stores";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { FormField, FormTextField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { Screen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { useServices } from "@/device/services";
import { SelectedTenantCard } from "@/modules/tenants/components/SelectedTenantCard";
import { useTenantClient } from "@/modules/tenants/hooks/useTenantClient";
import { spacing } from "@/theme/tokens";

import { EMAIL_INPUT_PROPS } from "../components/emailInputProps";
import { signInSchema, type SignInValues } from "../model/authForms";
import { showFormError } from "../model/showFormError";

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  disabled: "You were signed out because your account is disabled. Ask your administrator.",
  expired: "Your session has ended. Sign in again to continue.",
};

export function SignInScreen(): ReactElement {
  const { haptics } = useServices();
  const { tenant, client } = useTenantClient();
  const startSession = useSessionStore((state) => state.start);
  const rejectionReason = useSessionStore((state) => state.rejectionReason);
  const form = useForm<SignInValues>({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const { control, clearErrors } = form;
  const { errors, isSubmitting, isSubmitted } = form.formState;

  // An error from one institution says nothing about the next.
  useEffect(() => clearErrors(), [tenant.id, clearErrors]);

  const submit = form.handleSubmit(async (values) => {
    try {
      const body = { ...values, tenantId: tenant.id };
      await startSession(tenant.apiBaseUrl, await getData(client.POST("/auth/login", { body })));
    } catch (error) {
      haptics.playError();
      showFormError(form, error, { invalid_credentials: "password", account_not_found: "email" });
    }
  });

  function openWithEmail(pathname: "/forgot-password" | "/set-password"): void {
    router.push({ pathname, params: { email: form.getValues("email") } });
  }

  return (
    <Screen variant="bare">
      <Column gap="lg" style={{ paddingTop: spacing.xxl }}>
        <BrandMark />
        <Text variant="display" color="primary" role="heading" aria-level={1}>
          Welcome back
        </Text>
      </Column>
      <SelectedTenantCard />
      {rejectionReason && !isSubmitted && (
        <Callout tone="warning" message={REJECTION_MESSAGES[rejectionReason]} />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="Email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField control={control} name="password">
        {(field) => (
          <PasswordField
            {...field}
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => void submit()}
          />
        )}
      </FormField>
      {errors.root?.message && <Callout tone="danger" message={errors.root.message} />}
      <Button label="Sign in" loading={isSubmitting} onPress={() => void submit()} />
      <Column align="center" gap="xxs">
        <TextLink label="Forgot your password?" onPress={() => openWithEmail("/forgot-password")} />
        <TextLink
          label="First time here? Use your setup code"
          onPress={() => openWithEmail("/set-password")}
        />
      </Column>
    </Screen>
  );
}
