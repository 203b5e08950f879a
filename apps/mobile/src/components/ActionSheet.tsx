import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import type { Action } from "./Button";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface SheetAction extends Required<Action> {
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            showChevron={false}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
