import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { SectionSheet } from "@/modules/sections/components/SectionSheet";
import { useSection } from "@/modules/sections/hooks/sectionQueries";
import { describeSection } from "@/modules/sections/model/sectionLabels";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { UserRow } from "../components/UserRow";
import { useSyncedUsers } from "../hooks/userQueries";

export function SectionMembersScreen(): ReactElement {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  const sectionQuery = useSection(sectionId);
  const section = useSyncedRecord("section", sectionId, sectionQuery.data);
  const { query, users } = useSyncedUsers({ sectionId });
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = section !== undefined && !section.isDeleted;

  return (
    <>
      <ListScreen
        title={section?.name ?? "Section"}
        eyebrow={section && describeSection(section)}
        actions={
          isEditable && (
            <IconButton
              icon="create-outline"
              label="Edit section"
              onPress={() => setIsEditing(true)}
            />
          )
        }
        query={section ? query : sectionQuery}
        onRefresh={() => Promise.all([query.refetch(), sectionQuery.refetch()])}
        items={users}
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="No students yet"
            message="Add a new student here, or choose this section when you edit one."
          />
        }
        footer={
          isEditable && (
            <Button
              label="Add student"
              icon="person-add"
              onPress={() => router.push(`/users/new?role=student&sectionId=${sectionId}`)}
            />
          )
        }
      />
      {isEditing && section && (
        <SectionSheet
          section={section}
          onClose={() => setIsEditing(false)}
          onDeleted={() => router.back()}
        />
      )}
    </>
  );
}
