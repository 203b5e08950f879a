import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useShareSpreadsheet } from "@/modules/reports/hooks/useShareSpreadsheet";
import { useIsOnline } from "@/sync/useIsOnline";

import type { FileImport } from "../hooks/useFileImport";
import { IMPORT_KIND_LABELS, type ImportKind } from "../model/importKinds";
import { ImportFooter } from "./ImportFooter";

interface ChooseFileStepProps {
  kind: ImportKind;
  fileImport: FileImport;
}

export function ChooseFileStep({ kind, fileImport }: ChooseFileStepProps): ReactElement {
  const { name, noun, matchRule, requiredColumns, optionalColumns } = IMPORT_KIND_LABELS[kind];
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();
  const isOnline = useIsOnline();

  const shareTemplate = (): void =>
    shareSpreadsheet({
      title: `${name} template`,
      download: (api) =>
        api.GET("/imports/{kind}/template", { params: { path: { kind } }, parseAs: "arrayBuffer" }),
    });

  return (
    <Screen
      title={`Import ${name.toLowerCase()}`}
      eyebrow="Step 1 of 2"
      footer={
        <ImportFooter errorMessage={fileImport.errorMessage}>
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            loading={fileImport.isBusy}
            disabled={!isOnline}
            onPress={fileImport.chooseFile}
          />
        </ImportFooter>
      }
    >
      <Column gap="md">
        <SectionHeader title="Columns" detail={`One ${noun.singular} a row`} />
        <Card>
          <Text variant="captionStrong" color="secondary">
            Required
          </Text>
          <Row wrap gap="sm">
            {requiredColumns.map((column) => (
              <Badge key={column} label={column} tint="primary" />
            ))}
          </Row>
          <Text variant="captionStrong" color="secondary">
            Optional
          </Text>
          <Row wrap gap="sm">
            {optionalColumns.map((column) => (
              <Badge key={column} label={column} tint="neutral" />
            ))}
          </Row>
          <Button
            label="Share the template"
            icon="share-outline"
            variant="secondary"
            loading={isSharing}
            disabled={!isOnline}
            onPress={shareTemplate}
          />
        </Card>
      </Column>

      <Column gap="md">
        <SectionHeader title="How it works" />
        <RowGroup>
          <ListRow
            icon="document-text"
            title="CSV or Excel"
            subtitle="Up to 50,000 rows and 10 MB. Columns can be in any order."
          />
          <ListRow
            icon="eye"
            title="You check it first"
            subtitle="Nothing is saved until you confirm, and an empty cell changes nothing."
          />
          <ListRow icon="repeat" title="No duplicates" subtitle={matchRule} />
        </RowGroup>
      </Column>
    </Screen>
  );
}
