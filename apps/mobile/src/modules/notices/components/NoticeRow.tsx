import type { ReactElement } from "react";
import { View } from "react-native";

import type { Notice } from "@/api/schema";
import { IconBox } from "@/components/IconBox";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";
import { formatTime } from "@/time/format";
import { useTimeZone } from "@/time/hooks";

import { TARGET_ICONS } from "../model/targets";

interface NoticeRowProps {
  notice: Notice;
  onPress: (notice: Notice) => void;
}

export function NoticeRow({ notice, onPress }: NoticeRowProps): ReactElement {
  const styles = useStyles();
  const time = formatTime(notice.createdAt, useTimeZone());
  const { title, read, isTargetAvailable } = notice;
  const { icon, tone } = TARGET_ICONS[notice.targetType];
  const body = isTargetAvailable ? notice.body : `No longer available · ${notice.body}`;

  return (
    <Touchable
      role="button"
      aria-label={[!read && "Unread", title, body, time].filter(Boolean).join(", ")}
      onPress={() => onPress(notice)}
      style={styles.row}
    >
      <Row gap="md" align="flex-start">
        <IconBox icon={icon} tint={read ? "neutral" : tone} />
        <Column flex gap="xxs">
          <Text variant={read ? "body" : "label"} numberOfLines={2}>
            {title}
          </Text>
          {body ? (
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
        </Column>
        <Column gap="sm" align="flex-end" style={styles.status}>
          <Text variant={read ? "small" : "smallStrong"} color={read ? "secondary" : "primary"}>
            {time}
          </Text>
          {!read && <View style={styles.unreadDot} />}
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  status: { paddingTop: spacing.xxs },
  unreadDot: { width: 9, height: 9, borderRadius: radii.full, backgroundColor: colors.primary },
}));
