import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MarksColumn, MarksRow } from "@/api/schema";
import { DataGrid } from "@/components/DataGrid";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { spacing } from "@/theme/tokens";

import { formatScore } from "../model/assignmentLabels";
import { MarksGridCell } from "./MarksGridCell";

const MARKS_COLUMN_WIDTH = 84;

interface MarksGridProps {
  columns: MarksColumn[];
  rows: MarksRow[];
  onRefresh(): Promise<unknown>;
}

function renderName(row: MarksRow): ReactElement {
  return (
    <>
      <Text variant="captionStrong" numberOfLines={2}>
        {row.name}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={1}>
        {row.rollNumber ?? row.sectionName}
      </Text>
    </>
  );
}

export function MarksGrid({ columns, rows, onRefresh }: MarksGridProps): ReactElement {
  const renderCells = (row: MarksRow): ReactElement => (
    <>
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
    </>
  );

  return (
    <DataGrid
      items={rows}
      getKey={(row) => row.studentId}
      pinnedHeading="Student"
      renderPinnedCell={renderName}
      cellsWidth={MARKS_COLUMN_WIDTH * (columns.length + 1)}
      headerCells={
        <>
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
        </>
      }
      renderCells={renderCells}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    width: MARKS_COLUMN_WIDTH,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
