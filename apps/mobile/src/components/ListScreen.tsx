import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";

import { buildListCells, type ListCell } from "./listCells";
import { NextPageStatus } from "./NextPageStatus";
import { loadNextPage, type QueryState } from "./queryState";
import { QueryView } from "./QueryView";
import {
  contentColumn,
  type ScreenChromeProps,
  ScreenFrame,
  useBottomClearance,
} from "./ScreenFrame";
import { SectionHeader } from "./SectionHeader";
import { SkeletonCards, SkeletonRows } from "./Skeleton";
import { useRefreshControl } from "./useRefreshControl";

interface ListScreenProps<Item> extends ScreenChromeProps {
  /** Supplies the loading, error and offline states, pull to refresh and paging. */
  query?: QueryState;
  items: readonly Item[] | undefined;
  /** Cells are recycled, so the returned element must keep no state of its own item. */
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  getSectionTitle?: (item: Item) => string;
  /** "rows" draws each section as one card. "cards" only spaces the items. */
  layout?: "rows" | "cards";
  empty: ReactNode;
  skeleton?: ReactNode;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ListScreen<Item>({
  query,
  items,
  renderItem,
  getKey,
  getSectionTitle,
  layout = "rows",
  empty,
  skeleton = layout === "rows" ? <SkeletonRows /> : <SkeletonCards />,
  listHeader,
  listFooter,
  onRefresh = query?.refetch,
  ...chrome
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomClearance(chrome);
  const refreshControl = useRefreshControl(onRefresh);
  const cells = useMemo(
    () => buildListCells(items ?? [], getSectionTitle),
    [items, getSectionTitle],
  );

  const renderCell = ({ item: cell, index }: ListRenderItemInfo<ListCell<Item>>): ReactElement => (
    <View style={contentColumn}>
      {cell.sectionTitle ? (
        <View style={styles.spaced}>
          <SectionHeader title={cell.sectionTitle} />
        </View>
      ) : null}
      <View
        style={
          layout === "cards"
            ? styles.spaced
            : [
                styles.row,
                cell.isSectionStart && styles.firstRow,
                cell.isSectionEnd && styles.lastRow,
              ]
        }
      >
        {renderItem(cell.item, index)}
      </View>
    </View>
  );

  return (
    <ScreenFrame {...chrome}>
      <FlashList
        // Lets a hardware keyboard scroll a list that has no focusable rows.
        tabIndex={0}
        data={cells}
        renderItem={renderCell}
        keyExtractor={(cell) => getKey(cell.item)}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        // Anchoring would hide items that a refresh or a cleared filter inserts at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom }}
        ListHeaderComponent={
          listHeader ? (
            <View style={[contentColumn, styles.block, styles.spaced]}>{listHeader}</View>
          ) : null
        }
        ListEmptyComponent={
          <View style={[contentColumn, styles.block]}>
            {query ? (
              <QueryView query={query} skeleton={skeleton}>
                {() => empty}
              </QueryView>
            ) : (
              empty
            )}
          </View>
        }
        ListFooterComponent={
          <View style={[contentColumn, styles.block]}>
            <NextPageStatus query={query} />
            {listFooter}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomColor: colors.hairline,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
