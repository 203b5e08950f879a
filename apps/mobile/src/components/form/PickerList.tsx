import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/device/services";
import { sizes, spacing } from "@/theme/tokens";

import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { NextPageStatus } from "../NextPageStatus";
import { loadNextPage } from "../queryState";
import { QueryView } from "../QueryView";
import { SearchField } from "../SearchField";
import { Column } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useDebouncedValue } from "../useDebouncedValue";
import { filterOptions, type PickerOption, type PickerSource } from "./pickerOptions";

export interface PickerListProps extends PickerSource {
  selectedValues: readonly string[];
  onSelect: (option: PickerOption) => void;
  multiple?: boolean;
}

export function PickerList({
  options,
  remote,
  emptyMessage,
  selectedValues,
  onSelect,
  multiple,
}: PickerListProps): ReactElement {
  const { haptics } = useServices();
  const [search, setSearch] = useState("");
  const debouncedSearch = useDebouncedValue(search.trim());
  const isRemote = remote !== undefined;
  const visibleOptions = useMemo(
    () => (isRemote ? options : filterOptions(options, search)),
    [isRemote, options, search],
  );

  const reportSearch = useEffectEvent((text: string) => remote?.onSearchChange(text));
  useEffect(() => reportSearch(debouncedSearch), [debouncedSearch]);

  const listRef = useRef<FlashListRef<PickerOption>>(null);
  const changeSearch = (text: string): void => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setSearch(text);
  };

  const empty = search ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Check the spelling or try fewer words."
    />
  ) : (
    <EmptyState icon="file-tray-outline" title="Nothing to choose yet" message={emptyMessage} />
  );

  return (
    <Column flex>
      <View style={[styles.gutter, styles.search]}>
        <SearchField label="Search" value={search} onChangeText={changeSearch} />
      </View>
      <FlashList
        ref={listRef}
        data={visibleOptions}
        keyExtractor={(option) => option.value}
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            multiple={multiple}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => {
              haptics.playSelection();
              onSelect(option);
            }}
          />
        )}
        onEndReached={() => loadNextPage(remote?.query)}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <View style={styles.gutter}>
            {remote ? <QueryView query={remote.query}>{() => empty}</QueryView> : empty}
          </View>
        }
        ListFooterComponent={<NextPageStatus query={remote?.query} />}
      />
    </Column>
  );
}

interface OptionRowProps {
  option: PickerOption;
  isSelected: boolean;
  multiple?: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, multiple, onPress }: OptionRowProps): ReactElement {
  const icons = multiple
    ? ({ on: "checkbox", off: "square-outline" } as const)
    : ({ on: "checkmark-circle", off: "ellipse-outline" } as const);
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.gutter, styles.option]}
    >
      <Column flex gap="xxs">
        <Text variant="label" color={isSelected ? "primary" : "default"}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="caption" color="secondary">
            {option.description}
          </Text>
        ) : null}
      </Column>
      <Icon
        name={isSelected ? icons.on : icons.off}
        size={24}
        color={isSelected ? "primary" : "secondary"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  search: { paddingTop: spacing.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control + spacing.xs,
    paddingVertical: spacing.sm,
  },
});
