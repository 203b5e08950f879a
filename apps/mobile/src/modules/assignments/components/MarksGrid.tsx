import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import type { MarksColumn, MarksRow } from "@/api/schema";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useRefreshControl } from "@/components/useRefreshControl";
import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { formatScore } from "../model/assignmentLabels";
import { MarksGridCell } from "./MarksGridCell";

const NAME_COLUMN_WIDTH = 120;
const MARKS_COLUMN_WIDTH = 84;

interface MarksGridProps {
  columns: MarksColumn[];
  rows: MarksRow[];
  onRefresh(): Promise<unknown>;
}

/** Scrolls on both axes with virtualised rows. The header row and the name column stay in view. */
export function MarksGrid({ columns, rows, onRefresh }: MarksGridProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const width = NAME_COLUMN_WIDTH + MARKS_COLUMN_WIDTH * (columns.length + 1);

  const renderRow = ({ item: row }: { item: MarksRow }): ReactElement => (
    <View style={styles.row}>
      <Animated.View style={[styles.nameCell, pinnedStyle]}>
        <Text variant="captionStrong" numberOfLines={2}>
          {row.name}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {row.rollNumber ?? row.sectionName}
        </Text>
      </Animated.View>
      <View style={styles.cell}>
        <Text variant="captionStrong" color="primary" align="center">
          {row.totalMaxMarks > 0 ? formatScore(row.totalMarks, row.totalMaxMarks) : "—"}
        </Text>
      </View>
      {columns.map((column, index) => (
        <MarksGridCell
          key={column.id}
          row={row}
          column={column}
          cell={row.cells[index] ?? null}
          style={styles.cell}
        />
      ))}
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
        <View style={[styles.scrollContent, { width }]}>
          <View style={[styles.row, styles.header]}>
            <Animated.View style={[styles.nameCell, styles.header, pinnedStyle]}>
              <Text variant="captionStrong">Student</Text>
            </Animated.View>
            <View style={styles.cell}>
              <Text variant="captionStrong">Total</Text>
            </View>
            {columns.map((column) => (
              <Touchable
                key={column.id}
                role="button"
                onPress={() => router.push(`/assignments/${column.id}`)}
                style={styles.cell}
              >
                <Text variant="smallStrong" align="center" numberOfLines={2}>
                  {column.title}
                </Text>
                <Text variant="small" color="secondary">
                  out of {column.maxMarks}
                </Text>
              </Touchable>
            ))}
          </View>
          <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.studentId}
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
  nameCell: {
    zIndex: 1,
    justifyContent: "center",
    width: NAME_COLUMN_WIDTH,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    width: MARKS_COLUMN_WIDTH,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
}));
