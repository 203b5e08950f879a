import { router } from "expo-router";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { MarksCell, MarksColumn, MarksRow } from "@/api/schema";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

import { describeCell } from "../model/marksTable";

interface MarksGridCellProps {
  row: MarksRow;
  column: MarksColumn;
  cell: MarksCell | null;
  style: StyleProp<ViewStyle>;
}

export function MarksGridCell({ row, column, cell, style }: MarksGridCellProps): ReactElement {
  const label = describeCell(row, column, cell);
  if (!cell) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        <Text color="secondary">—</Text>
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={() => router.push(`/assignments/${column.id}/grade?studentId=${row.studentId}`)}
      style={style}
    >
      {cell.marks === null ? (
        <Text variant="smallStrong" color="warning" align="center">
          To grade
        </Text>
      ) : (
        <Text>{cell.marks}</Text>
      )}
      {cell.late && (
        <Text variant="small" color="danger">
          Late
        </Text>
      )}
    </Touchable>
  );
}
