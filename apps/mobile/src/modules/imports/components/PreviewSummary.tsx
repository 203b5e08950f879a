import type { ReactElement } from "react";

import type { ImportResult, UnresolvedField } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Column, Row } from "@/components/Stack";
import { StatStrip } from "@/components/Stats";
import { Text } from "@/components/Text";

import { countChanges } from "../model/importResult";
import { ColumnsSection } from "./ColumnsSection";

const MAX_LISTED_SECTIONS = 60;

interface PreviewSummaryProps {
  fileName: string;
  result: ImportResult;
  disabled: boolean;
  onChooseColumn: (field: UnresolvedField) => void;
}

function NewSections({ sections }: { sections: ImportResult["newSections"] }): ReactElement {
  const hiddenCount = sections.length - MAX_LISTED_SECTIONS;
  return (
    <Column gap="md">
      <SectionHeader title="New sections" detail={`${sections.length} will be created`} />
      <Card>
        <Row wrap gap="sm">
          {sections.slice(0, MAX_LISTED_SECTIONS).map(({ name, year }) => (
            <Badge key={`${name} ${year}`} label={`${name} · Year ${year}`} tint="info" />
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption" color="secondary">
              and {hiddenCount} more
            </Text>
          )}
        </Row>
      </Card>
    </Column>
  );
}

export function PreviewSummary({
  fileName,
  result,
  disabled,
  onChooseColumn,
}: PreviewSummaryProps): ReactElement {
  const { createdCount, updatedCount, unchangedCount, refusedCount, errorCount, unresolvedFields } =
    result;
  const rowCount = createdCount + updatedCount + unchangedCount + refusedCount;
  return (
    <Column gap="lg">
      <RowGroup>
        <ListRow icon="document-text" title={fileName} subtitle={formatCount(rowCount, "row")} />
      </RowGroup>

      {unresolvedFields.length > 0 ? (
        <Column gap="md">
          <SectionHeader title="Match the columns" />
          <RowGroup>
            {unresolvedFields.map((field) => (
              <ListRow
                key={field.field}
                icon="help"
                tint="warning"
                title={`Which column has the ${field.label.toLowerCase()}?`}
                subtitle="Choose it, or add it to your file"
                disabled={disabled}
                onPress={() => onChooseColumn(field)}
              />
            ))}
          </RowGroup>
        </Column>
      ) : (
        <>
          <StatStrip
            stats={[
              { label: "New", value: createdCount.toLocaleString("en") },
              { label: "Updated", value: updatedCount.toLocaleString("en"), tone: "info" },
              { label: "Unchanged", value: unchangedCount.toLocaleString("en"), tone: "neutral" },
              {
                label: "Refused",
                value: refusedCount.toLocaleString("en"),
                tone: refusedCount > 0 ? "danger" : "neutral",
              },
            ]}
          />
          {errorCount > 0 && (
            <Callout
              tone="danger"
              title={`${formatCount(errorCount, "problem")} to fix`}
              message="Nothing is imported until every row is valid. Correct your file, then choose it again."
            />
          )}
          {errorCount === 0 && countChanges(result) === 0 && (
            <Callout message="Everything in this file is already up to date." />
          )}
        </>
      )}

      <ColumnsSection result={result} disabled={disabled} onSelect={onChooseColumn} />
      {errorCount === 0 && result.newSections.length > 0 && (
        <NewSections sections={result.newSections} />
      )}
    </Column>
  );
}
