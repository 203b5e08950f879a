import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { UserDetail } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Callout } from "@/components/Callout";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { ROLE_LABELS } from "@/modules/auth/model/roles";

import { describeClash } from "../model/userLabels";

const AVATAR_SIZE = 72;

interface UserSummaryProps {
  user: UserDetail;
  /** Shown after the user's own badges. */
  badge?: ReactNode;
}

export function UserSummary({ user, badge }: UserSummaryProps): ReactElement {
  return (
    <>
      <Column align="center" gap="sm">
        <Avatar
          name={user.name}
          size={AVATAR_SIZE}
          tint={user.disabled ? "neutral" : "primary"}
          solid
        />
        <Column gap="xxs" style={styles.identity}>
          <Text variant="title" align="center">
            {user.name}
          </Text>
          <Text color="secondary" align="center" selectable>
            {user.email}
          </Text>
        </Column>
        <Row gap="sm" justify="center" wrap>
          <Badge label={ROLE_LABELS[user.role]} />
          {user.rollNumber && <Badge label={user.rollNumber} tint="neutral" />}
          {user.disabled && <Badge label="Disabled" tint="danger" />}
          {badge}
        </Row>
      </Column>
      {user.timetableClashes.length > 0 && (
        <Callout
          tone="warning"
          title="Their classes clash"
          message={user.timetableClashes.map(describeClash).join("\n")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ identity: { alignSelf: "stretch" } });
