import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import type { UserDetail } from "@/api/schema";
import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
import { SkeletonRows } from "@/components/Skeleton";
import { useSyncedRecord } from "@/sync/usePendingWrites";
import { useWrite } from "@/sync/useWrite";

import { UserForm, type UserSubmission } from "../components/UserForm";
import { useUser } from "../hooks/userQueries";
import { getChangedFields, getLabels, toFormValues } from "../model/userForm";
import { buildUpdateUserWrite } from "../model/userWrites";

export function EditUserScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useUser(userId);
  const user = useSyncedRecord("user", userId, query.data);
  if (user) return <EditUserForm initialUser={user} />;
  return <QueryFallbackScreen title="Edit user" query={query} skeleton={<SkeletonRows />} />;
}

function EditUserForm({ initialUser }: { initialUser: UserDetail }): ReactElement {
  // The version that the form was filled from, so that a refetch cannot hide a conflict.
  const [user] = useState(initialUser);
  const write = useWrite();

  async function saveUser({ values, labels, form, closeForm }: UserSubmission): Promise<void> {
    const changes = getChangedFields(user, values);
    if (Object.keys(changes).length === 0) return closeForm();
    const outcome = await write(buildUpdateUserWrite(user, changes, labels), {
      form,
      successMessage: "Changes saved",
    });
    if (outcome.status !== "rejected") closeForm();
  }

  return (
    <UserForm
      isNew={false}
      initialValues={toFormValues(user)}
      initialLabels={getLabels(user)}
      onSubmit={saveUser}
    />
  );
}
