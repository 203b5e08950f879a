import { useState, type ReactElement } from "react";

import type { UnresolvedField } from "@/api/schema";
import { Button } from "@/components/Button";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { useBackHandler } from "@/components/useBackHandler";
import { useIsOnline } from "@/sync/useIsOnline";

import type { FileImport, UploadedFile } from "../hooks/useFileImport";
import { IMPORT_KIND_LABELS, type ImportKind } from "../model/importKinds";
import { countChanges } from "../model/importResult";
import { listPreviewItems } from "../model/previewItems";
import { ColumnPickerSheet } from "./ColumnPickerSheet";
import { ImportFooter } from "./ImportFooter";
import { PreviewSummary } from "./PreviewSummary";

const ITEM_APPEARANCES = {
  create: { icon: "add", tint: "primary" },
  update: { icon: "pencil", tint: "info" },
  error: { icon: "alert", tint: "danger" },
} as const;

interface PreviewStepProps {
  kind: ImportKind;
  fileImport: FileImport;
  uploaded: UploadedFile;
}

export function PreviewStep({ kind, fileImport, uploaded }: PreviewStepProps): ReactElement {
  const { document, result } = uploaded;
  const { noun } = IMPORT_KIND_LABELS[kind];
  const [pickerTarget, setPickerTarget] = useState<UnresolvedField | null>(null);
  const isOnline = useIsOnline();
  useBackHandler(fileImport.discardFile);

  const changeCount = countChanges(result);
  const action =
    result.errorCount === 0 && changeCount > 0
      ? {
          label: `Import ${formatCount(changeCount, noun.singular, noun.plural)}`,
          onPress: fileImport.confirmImport,
        }
      : {
          label: "Choose another file",
          variant: "secondary" as const,
          onPress: fileImport.chooseFile,
        };

  return (
    <>
      <ListScreen
        title="Preview"
        eyebrow="Step 2 of 2"
        onBack={fileImport.discardFile}
        items={listPreviewItems(result)}
        getKey={(item) => item.key}
        getSectionTitle={(item) => item.sectionTitle}
        renderItem={(item) => (
          <ListRow {...ITEM_APPEARANCES[item.kind]} title={item.title} subtitle={item.subtitle} />
        )}
        listHeader={
          <PreviewSummary
            fileName={document.name}
            result={result}
            disabled={fileImport.isBusy || !isOnline}
            onChooseColumn={setPickerTarget}
          />
        }
        empty={null}
        footer={
          <ImportFooter errorMessage={fileImport.errorMessage}>
            <Button {...action} loading={fileImport.isBusy} disabled={!isOnline} />
          </ImportFooter>
        }
      />
      {pickerTarget && (
        <ColumnPickerSheet
          result={result}
          target={pickerTarget}
          onSelect={(index) => fileImport.chooseColumn(pickerTarget.field, index)}
          onClose={() => setPickerTarget(null)}
        />
      )}
    </>
  );
}
