import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChooseFileStep } from "../components/ChooseFileStep";
import { ImportedStep } from "../components/ImportedStep";
import { PreviewStep } from "../components/PreviewStep";
import { useFileImport } from "../hooks/useFileImport";
import { isImportKind, type ImportKind } from "../model/importKinds";

function ImportSteps({ kind }: { kind: ImportKind }): ReactElement {
  const fileImport = useFileImport(kind);
  const { uploaded } = fileImport;
  if (!uploaded) return <ChooseFileStep kind={kind} fileImport={fileImport} />;
  if (uploaded.result.saved) return <ImportedStep kind={kind} result={uploaded.result} />;
  return <PreviewStep kind={kind} fileImport={fileImport} uploaded={uploaded} />;
}

export function ImportScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return isImportKind(kind) ? <ImportSteps key={kind} kind={kind} /> : <Redirect href="/imports" />;
}
