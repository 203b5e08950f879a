import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { UserDetail } from "@/api/schema";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { useServices } from "@/device/services";
import { useSection } from "@/modules/sections/hooks/sectionQueries";
import { useWrite } from "@/sync/useWrite";

import { SetupCodeCard } from "../components/SetupCodeCard";
import { UserForm, type UserSubmission } from "../components/UserForm";
import { UserSummary } from "../components/UserSummary";
import { useSetupCode } from "../hooks/useSetupCode";
import { createEmptyValues, roleSchema, toUserFields } from "../model/userForm";
import { buildCreateUserWrite } from "../model/userWrites";

export function NewUserScreen(): ReactElement {
  const params = useLocalSearchParams<{ role?: string; sectionId?: string }>();
  const { createId } = useServices();
  const write = useWrite();
  const setupCode = useSetupCode();
  const [initialValues, setInitialValues] = useState(() =>
    createEmptyValues(roleSchema.safeParse(params.role).data ?? "student", params.sectionId),
  );
  const section = useSection(initialValues.sectionId).data;
  const [createdUser, setCreatedUser] = useState<UserDetail | null>(null);

  async function createUser({ values, labels, form, closeForm }: UserSubmission): Promise<void> {
    const outcome = await write(buildCreateUserWrite(createId(), toUserFields(values), labels), {
      form,
    });
    if (outcome.status === "saved") {
      setupCode.mutate({ userId: outcome.data.id, keepInvitation: true });
      // People are usually added class by class, so the next form starts from this one.
      setInitialValues(createEmptyValues(outcome.data.role, outcome.data.sectionId));
      setCreatedUser(outcome.data);
    } else if (outcome.status !== "rejected") {
      closeForm();
    }
  }

  if (!createdUser) {
    const initialLabels = section ? { [section.id]: section.name } : {};
    return (
      <UserForm
        isNew
        initialValues={initialValues}
        initialLabels={initialLabels}
        onSubmit={createUser}
      />
    );
  }
  return (
    <Screen
      title="User added"
      footer={
        <Row gap="sm" wrap>
          <Button
            label="Add another"
            variant="secondary"
            style={styles.button}
            onPress={() => setCreatedUser(null)}
          />
          <Button label="Done" style={styles.button} onPress={() => router.back()} />
        </Row>
      }
    >
      <UserSummary user={createdUser} />
      <SetupCodeCard mutation={setupCode} email={createdUser.email} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
