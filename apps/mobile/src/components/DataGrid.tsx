import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Text } from "./Text";
import { useRefreshControl } from "./useRefreshControl";

const PINNED_COLUMN_WIDTH = 120;

interface DataGridProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  pinnedHeading: string;
  renderPinnedCell: (item: Item) => ReactNode;
  /** The total width of the columns after the pinned one. */
  cellsWidth: number;
  headerCells: ReactNode;
  renderCells: (item: Item) => ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls on both axes with virtualised rows. The header row and the first column stay in view. */
export function DataGrid<Item>({
  items,
  getKey,
  pinnedHeading,
  renderPinnedCell,
  cellsWidth,
  headerCells,
  renderCells,
  onRefresh,
}: DataGridProps<Item>): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  const renderRow = ({ item }: { item: Item }): ReactElement => (
    <View style={styles.row}>
      <Animated.View style={[styles.pinnedCell, pinnedStyle]}>
        {renderPinnedCell(item)}
      </Animated.View>
      {renderCells(item)}
    </View>
  );

  return (
    <View style={styles.frame}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.scrollContent, { width: PINNED_COLUMN_WIDTH + cellsWidth }]}>
          <View style={[styles.row, styles.header]}>
            <Animated.View style={[styles.pinnedCell, styles.header, pinnedStyle]}>
              <Text variant="captionStrong">{pinnedHeading}</Text>
            </Animated.View>
            {headerCells}
          </View>
          <FlashList
            tabIndex={0}
            data={items}
            renderItem={renderRow}
            keyExtractor={getKey}
            refreshControl={refreshControl}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    minHeight: sizes.control + spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: { backgroundColor: colors.track },
  pinnedCell: {
    zIndex: 1,
    justifyContent: "center",
    width: PINNED_COLUMN_WIDTH,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
