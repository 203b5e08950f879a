import { router } from "expo-router";
import type { ReactElement } from "react";

import type { User } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { confirmAction } from "@/components/confirm";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { describeUser } from "@/modules/users/model/userLabels";
import { buildUpdateUserWrite } from "@/modules/users/model/userWrites";
import type { Synced } from "@/sync/applyPreviews";
import { useWrite } from "@/sync/useWrite";

export function RouteStudentRow({ student }: { student: Synced<User> }): ReactElement {
  const write = useWrite();

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Take ${student.name} off this route?`,
      message: "They won't be able to board its buses. Their past boardings stay.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!isConfirmed) return;
    await write(buildUpdateUserWrite(student, { routeId: null }, {}), {
      successMessage: "Removed from the route",
    });
  }

  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={describeUser(student)}
      trailing={student.syncState && <SyncBadge state={student.syncState} />}
      onPress={() => router.push(`/users/${student.id}`)}
      action={
        <IconButton
          icon="remove-circle-outline"
          label={`Remove ${student.name} from the route`}
          variant="plain"
          onPress={() => void confirmRemove()}
        />
      }
    />
  );
}
