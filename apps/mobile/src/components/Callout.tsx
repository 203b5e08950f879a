import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { useAnnouncement } from "./useAnnouncement";

const defaultIcons: Record<Tone, IconName> = {
  primary: "checkmark-circle",
  neutral: "information-circle",
  info: "information-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Callout({
  message,
  title,
  tone = "info",
  icon = defaultIcons[tone],
  action,
}: CalloutProps): ReactElement {
  const { tones } = useTheme();
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row
      role={isAlert ? "alert" : undefined}
      align="flex-start"
      style={[styles.callout, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Column flex gap="xxs">
        {title ? (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {action && (
          <Row style={styles.action}>
            <TextLink label={action.label} onPress={action.onPress} tone={tone} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.md, borderRadius: radii.md },
  action: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
