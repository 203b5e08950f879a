import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import type { Action } from "./Button";
import { Row } from "./Stack";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color="secondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <TextLink label={action.label} onPress={action.onPress} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the title closer to its own content than to the previous section,
  // and keep the link's touch target from adding height.
  header: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xxs },
  action: { marginVertical: -spacing.md },
  title: { flexGrow: 1 },
});
