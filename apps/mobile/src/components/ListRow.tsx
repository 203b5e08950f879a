import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tint } from "@/theme/palette";
import { sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { IconBox } from "./IconBox";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tint?: Tint;
  leading?: ReactNode;
  value?: string;
  /** Content that is not interactive, such as a badge. */
  trailing?: ReactNode;
  /** A control. It renders outside the row's touch target, so that screen readers can reach it. */
  action?: ReactNode;
  /** Full-width content under the title. */
  children?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  leading,
  value,
  trailing,
  action,
  children,
  onPress,
  showChevron = Boolean(onPress) && !trailing && !value && !action,
  destructive,
  disabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <Row gap="md">
        {leading}
        {icon && <IconBox icon={icon} tint={destructive ? "danger" : tint} />}
        <Column flex gap="xxs">
          <Text variant="label" color={destructive ? "danger" : "default"} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="label" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing ? <View style={styles.value}>{trailing}</View> : null}
        {showChevron && <Icon name="chevron-forward" size={17} color="secondary" />}
      </Row>
      {children}
    </>
  );
  const contentStyle = [styles.content, disabled && styles.disabled];

  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          role="button"
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control + spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  disabled: { opacity: 0.5 },
  value: { maxWidth: "55%" },
  action: { maxWidth: "60%", paddingRight: spacing.md },
});
