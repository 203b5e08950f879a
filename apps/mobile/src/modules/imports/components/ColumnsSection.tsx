import type { ReactElement } from "react";

import type { ImportResult, RecognisedColumn } from "@/api/schema";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";

interface ColumnsSectionProps {
  result: ImportResult;
  disabled: boolean;
  onSelect: (column: RecognisedColumn) => void;
}

function formatColumn({ header, label }: RecognisedColumn): string {
  return header.toLowerCase() === label.toLowerCase() ? label : `${header} → ${label}`;
}

export function ColumnsSection({ result, disabled, onSelect }: ColumnsSectionProps): ReactElement {
  const { recognisedColumns, ignoredColumns } = result;
  return (
    <Column gap="md">
      <SectionHeader title="Columns" detail={`${recognisedColumns.length} recognised`} />
      <Card>
        {recognisedColumns.length > 0 && (
          <ChipGroup>
            {recognisedColumns.map((column) => (
              <Chip
                key={column.field}
                label={formatColumn(column)}
                trailingIcon="chevron-down"
                disabled={disabled}
                onPress={() => onSelect(column)}
              />
            ))}
          </ChipGroup>
        )}
        {ignoredColumns.length > 0 && (
          <Text variant="caption" color="secondary">
            Ignored: {ignoredColumns.map(({ header }) => header).join(", ")}.
            {ignoredColumns.some(({ isPassword }) => isPassword) &&
              " Passwords are never imported: people set their own with a setup code."}
          </Text>
        )}
      </Card>
    </Column>
  );
}
