import { useState, type ReactElement } from "react";
import { useController, useWatch, type Control, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { ActionSheet } from "@/components/ActionSheet";
import { Button } from "@/components/Button";
import { useFieldBoxStyle } from "@/components/form/FieldFrame";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { moveItem } from "@/components/moveItem";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextInput } from "@/components/TextInput";
import { useServices } from "@/device/services";
import { sizes, spacing } from "@/theme/tokens";

import { MAX_NAME_LENGTH, MAX_STOP_COUNT, type RouteFormValues } from "../model/routeForm";

interface StopInputProps {
  control: Control<RouteFormValues>;
  stopKey: string;
  label: string;
  isNew: boolean;
  onSubmit(): void;
  onOpenActions(): void;
}

function StopInput(props: StopInputProps): ReactElement {
  const { control, stopKey, label, isNew, onSubmit, onOpenActions } = props;
  const { field } = useController({ control, name: `stopNames.${stopKey}` });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ label }, isFocused);
  return (
    <View style={boxStyle}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="reorder-two" size={22} color="secondary" />
      </Sortable.Handle>
      <TextInput
        ref={ref}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        // oxlint-disable-next-line jsx-a11y/no-autofocus -- follows the user's request to add a stop
        autoFocus={isNew}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        style={styles.input}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Move or remove ${value || label}`}
        variant="plain"
        onPress={onOpenActions}
      />
    </View>
  );
}

/** The stops of a route, reordered by dragging or through each stop's actions. */
export function StopsField({ form }: { form: UseFormReturn<RouteFormValues> }): ReactElement {
  const { createId, haptics } = useServices();
  const stopKeys = useWatch({ control: form.control, name: "stopKeys" });
  const [addedKey, setAddedKey] = useState<string>();
  const [selectedKey, setSelectedKey] = useState<string>();
  const isFull = stopKeys.length >= MAX_STOP_COUNT;

  function setStopKeys(keys: string[]): void {
    form.setValue("stopKeys", keys, { shouldDirty: true });
  }

  function addStop(): void {
    const key = createId();
    form.setValue(`stopNames.${key}`, "");
    setStopKeys([...stopKeys, key]);
    setAddedKey(key);
  }

  function focusNextStop(index: number): void {
    const nextKey = stopKeys[index + 1];
    if (nextKey) form.setFocus(`stopNames.${nextKey}`);
    else if (!isFull) addStop();
  }

  function renderActions(key: string): ReactElement {
    const index = stopKeys.indexOf(key);
    const moves = [
      { label: "Move up", icon: "arrow-up", offset: -1 },
      { label: "Move down", icon: "arrow-down", offset: 1 },
    ] as const;
    return (
      <ActionSheet
        visible
        onClose={() => setSelectedKey(undefined)}
        title={form.getValues(`stopNames.${key}`) || "New stop"}
        subtitle={`Stop ${index + 1} of ${stopKeys.length}`}
        actions={[
          ...moves
            .filter(({ offset }) => stopKeys[index + offset])
            .map(({ label, icon, offset }) => ({
              label,
              icon,
              onPress: () => setStopKeys(moveItem(stopKeys, index, index + offset)),
            })),
          {
            label: "Remove stop",
            icon: "trash",
            destructive: true,
            onPress: () => setStopKeys(stopKeys.filter((otherKey) => otherKey !== key)),
          },
        ]}
      />
    );
  }

  return (
    <Column>
      <Text variant="captionStrong">Stops, in travel order</Text>
      <Sortable.Grid
        customHandle
        data={stopKeys}
        keyExtractor={(key) => key}
        rowGap={spacing.sm}
        dragActivationDelay={0}
        // By default, a quick first movement cancels the drag in favour of scrolling.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        overDrag="vertical"
        onOrderChange={() => haptics.playSelection()}
        onDragEnd={({ data }) => setStopKeys(data)}
        renderItem={({ item: key, index }) => (
          <StopInput
            control={form.control}
            stopKey={key}
            label={`Stop ${index + 1}`}
            isNew={key === addedKey}
            onSubmit={() => focusNextStop(index)}
            onOpenActions={() => setSelectedKey(key)}
          />
        )}
      />
      <Button
        label={isFull ? `A route has up to ${MAX_STOP_COUNT} stops` : "Add stop"}
        icon="add"
        variant="secondary"
        disabled={isFull}
        onPress={addStop}
      />
      {selectedKey && renderActions(selectedKey)}
    </Column>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  input: { minHeight: sizes.control - 2 },
});
