import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "@/theme/palette";
import { spacing } from "@/theme/tokens";

import { type Action, Button } from "./Button";
import type { IconName } from "./Icon";
import { IconBox } from "./IconBox";
import { Column } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = "primary",
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconBox icon={icon} tint={tone} size={68} round />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" aria-level={2} variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  text: { maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl },
});
