import { router } from "expo-router";
import type { ReactElement } from "react";

import type { ImportResult } from "@/api/schema";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { navigateBack } from "@/components/navigateBack";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Column } from "@/components/Stack";
import { StatStrip } from "@/components/Stats";

import { IMPORT_KIND_LABELS, type ImportKind } from "../model/importKinds";
import { countChanges } from "../model/importResult";

interface ImportedStepProps {
  kind: ImportKind;
  result: ImportResult;
}

export function ImportedStep({ kind, result }: ImportedStepProps): ReactElement {
  const { name, noun } = IMPORT_KIND_LABELS[kind];
  const sectionCount = result.newSections.length;
  return (
    <Screen
      title={`Import ${name.toLowerCase()}`}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <EmptyState
        icon="checkmark-circle"
        title={`${formatCount(countChanges(result), noun.singular, noun.plural)} imported`}
        message={sectionCount > 0 ? `With ${formatCount(sectionCount, "new section")}.` : undefined}
      />
      <StatStrip
        stats={[
          { label: "Added", value: result.createdCount.toLocaleString("en") },
          { label: "Updated", value: result.updatedCount.toLocaleString("en"), tone: "info" },
          {
            label: "Unchanged",
            value: result.unchangedCount.toLocaleString("en"),
            tone: "neutral",
          },
        ]}
      />
      {kind === "users" && result.createdCount > 0 && (
        <Column gap="md">
          <SectionHeader title="Next" />
          <RowGroup>
            <ListRow
              icon="key"
              title="Send setup codes"
              subtitle="New users need one to set their password. You can also do this later from Import."
              onPress={() => router.push("/imports/setup-codes")}
            />
          </RowGroup>
        </Column>
      )}
    </Screen>
  );
}
