import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonCards, SkeletonRows } from "@/components/Skeleton";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { AccountActions } from "../components/AccountActions";
import { FacultyDetails, StudentDetails } from "../components/RoleDetails";
import { UserSummary } from "../components/UserSummary";
import { useUser } from "../hooks/userQueries";

const SUMMARY_HEIGHT = 160;

export function UserDetailScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useUser(userId);
  const user = useSyncedRecord("user", userId, query.data);
  const isEditable = user !== undefined && !user.isDeleted;

  return (
    <Screen
      title="User"
      onRefresh={query.refetch}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            label="Edit user"
            onPress={() => router.push(`/users/${userId}/edit`)}
          />
        )
      }
    >
      <QueryView
        query={{ ...query, data: user }}
        skeleton={
          <>
            <SkeletonCards count={1} height={SUMMARY_HEIGHT} />
            <SkeletonRows count={4} />
          </>
        }
      >
        {(shownUser) => (
          <>
            <UserSummary
              user={shownUser}
              badge={
                <>
                  {!shownUser.hasSignedIn && <Badge label="Never signed in" tint="warning" />}
                  <SyncBadge state={shownUser.syncState} isDeleted={shownUser.isDeleted} />
                </>
              }
            />
            {shownUser.role === "student" && <StudentDetails user={shownUser} />}
            {shownUser.role === "faculty" && <FacultyDetails user={shownUser} />}
            {isEditable && <AccountActions user={shownUser} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
