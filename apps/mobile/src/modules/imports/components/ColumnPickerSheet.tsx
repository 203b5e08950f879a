import type { ReactElement } from "react";

import type { ImportResult, UnresolvedField } from "@/api/schema";
import { PickerSheet } from "@/components/form/PickerSheet";

import { listColumnChoices } from "../model/importResult";

interface ColumnPickerSheetProps {
  result: ImportResult;
  target: UnresolvedField;
  onSelect: (columnIndex: number) => void;
  onClose: () => void;
}

export function ColumnPickerSheet({
  result,
  target,
  onSelect,
  onClose,
}: ColumnPickerSheetProps): ReactElement {
  const options = listColumnChoices(result).map(({ index, header }) => ({
    value: String(index),
    label: header,
    description: `Column ${index + 1}`,
  }));
  const assignedColumns = result.recognisedColumns.filter(({ field }) => field === target.field);
  return (
    <PickerSheet
      visible
      title={`Column for ${target.label}`}
      options={options}
      selectedValues={assignedColumns.map(({ index }) => String(index))}
      onSelect={({ value }) => {
        onSelect(Number(value));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
