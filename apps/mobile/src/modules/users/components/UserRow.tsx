import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Role, User } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Synced } from "@/sync/applyPreviews";
import type { Tone } from "@/theme/palette";

import { describeUser } from "../model/userLabels";

const ROLE_TONES: Record<Role, Tone> = { student: "primary", faculty: "info", admin: "warning" };

function renderBadge(user: Synced<User>): ReactElement | null {
  if (user.syncState) return <SyncBadge state={user.syncState} isDeleted={user.isDeleted} />;
  if (user.disabled) return <Badge label="Disabled" tint="danger" />;
  if (user.role === "student") return null;
  return <Badge label={user.role === "admin" ? "Admin" : "Faculty"} tint={ROLE_TONES[user.role]} />;
}

export function UserRow({ user }: { user: Synced<User> }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={user.name} tint={user.disabled ? "neutral" : ROLE_TONES[user.role]} />}
      title={user.name}
      subtitle={describeUser(user)}
      trailing={renderBadge(user)}
      showChevron
      onPress={() => router.push(`/users/${user.id}`)}
    />
  );
}
