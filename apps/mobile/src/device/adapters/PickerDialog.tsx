import type { PropsWithChildren, ReactElement } from "react";
import { Modal, View } from "react-native";

import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";

interface PickerDialogProps extends PropsWithChildren {
  title: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Frames a date or time control that has no dialog of its own. */
export function PickerDialog(props: PickerDialogProps): ReactElement {
  const { title, onConfirm, onCancel, children } = props;
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {children}
          <Row gap="md">
            <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
            <Button label="Done" onPress={onConfirm} style={styles.button} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceRaised,
  },
  button: { flex: 1 },
}));
