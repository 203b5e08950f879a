import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useAccount } from "@/api/account";
import { useSessionStore } from "@/api/stores";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { AppearanceControl } from "@/modules/appearance/components/AppearanceControl";
import { usePrepareSignOut } from "@/modules/sync/hooks/usePrepareSignOut";
import { usePendingWrites } from "@/sync/usePendingWrites";
import { formatTimeZone } from "@/time/format";

import { ChangePasswordSheet } from "../components/ChangePasswordSheet";
import { ROLE_LABELS } from "../model/roles";

const AVATAR_SIZE = 84;

export function ProfileScreen(): ReactElement {
  const { user, tenant } = useAccount();
  const signOut = useSessionStore((state) => state.signOut);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const prepareSignOut = usePrepareSignOut();
  const unsentCount = usePendingWrites().length;

  async function confirmSignOut(): Promise<void> {
    if (await prepareSignOut()) await signOut();
  }

  return (
    <Screen title="Profile">
      <Column align="center" gap="sm">
        <Avatar name={user.name} size={AVATAR_SIZE} solid />
        <Column align="center" gap="xxs">
          <Text variant="title" align="center">
            {user.name}
          </Text>
          <Text color="secondary" align="center">
            {user.email}
          </Text>
        </Column>
        <Row gap="sm" justify="center" wrap>
          <Badge label={ROLE_LABELS[user.role]} />
          {user.rollNumber && <Badge label={user.rollNumber} tint="neutral" />}
          {user.sectionName && <Badge label={user.sectionName} tint="neutral" />}
        </Row>
      </Column>

      <SectionHeader title="Institution" />
      <RowGroup>
        <ListRow
          icon="school"
          title={tenant.name}
          subtitle={`${tenant.code} · Times are in ${formatTimeZone(tenant.timeZone)}`}
          onPress={user.role === "admin" ? () => router.push("/settings") : undefined}
        />
      </RowGroup>

      <SectionHeader title="Appearance" />
      <AppearanceControl />

      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow icon="key" title="Change password" onPress={() => setIsChangingPassword(true)} />
        <ListRow
          icon="sync"
          title="Sync"
          value={unsentCount > 0 ? `${unsentCount} unsent` : undefined}
          showChevron
          onPress={() => router.push("/sync")}
        />
        <ListRow
          icon="log-out"
          title="Sign out"
          destructive
          showChevron={false}
          onPress={() => void confirmSignOut()}
        />
      </RowGroup>

      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
