import { useState, type ReactElement } from "react";

import type { RolloverSummary } from "@/api/schema";
import { Callout } from "@/components/Callout";
import { SwitchField } from "@/components/form/SwitchField";
import { FormScreen } from "@/components/FormScreen";
import { Column } from "@/components/Stack";
import { TextLink } from "@/components/TextLink";

import { useRolloverPreview } from "../hooks/rolloverMutations";
import { useTerms } from "../hooks/termQueries";
import {
  buildRolloverRequest,
  findEndingTerm,
  findNextTerm,
  type RolloverTerms,
} from "../model/rolloverPlan";
import { formatTermDates } from "../model/termLabels";
import { TermPickerField } from "./TermPickerField";
import { TermSheet } from "./TermSheet";

interface RolloverTermsStepProps {
  initialTerms: RolloverTerms | undefined;
  onContinue: (terms: RolloverTerms, summary: RolloverSummary) => void;
}

export function RolloverTermsStep({
  initialTerms,
  onContinue,
}: RolloverTermsStepProps): ReactElement {
  const { terms = [] } = useTerms();
  const preview = useRolloverPreview();
  const [fromTermId, setFromTermId] = useState(initialTerms?.fromTerm.id ?? null);
  const [toTermId, setToTermId] = useState(initialTerms?.toTerm.id ?? null);
  const [copyContent, setCopyContent] = useState(initialTerms?.copyContent ?? false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isAddingTerm, setIsAddingTerm] = useState(false);

  const fromTerm = terms.find(({ id }) => id === fromTermId) ?? findEndingTerm(terms);
  const toTerm = terms.find(({ id }) => id === toTermId) ?? findNextTerm(terms, fromTerm);

  const submit = (): void => {
    setIsSubmitted(true);
    if (!fromTerm || !toTerm) return;
    const chosenTerms = { fromTerm, toTerm, copyContent };
    preview.mutate(buildRolloverRequest(chosenTerms, {}), {
      onSuccess: (summary) => onContinue(chosenTerms, summary),
    });
  };

  return (
    <>
      <FormScreen
        title="Choose the terms"
        eyebrow="Rollover · Step 1 of 3"
        submitLabel="Continue"
        onSubmit={submit}
        isSubmitting={preview.isPending}
        errorMessage={preview.error?.message}
      >
        <Callout message="Courses and their timetable are copied into the next term. Nothing changes until you confirm in step 3." />
        <TermPickerField
          label="Ending term"
          value={fromTerm?.id}
          onChange={setFromTermId}
          hint={fromTerm && formatTermDates(fromTerm)}
          error={isSubmitted && !fromTerm ? "Choose the term that is ending." : undefined}
        />
        <Column gap="xs" align="stretch">
          <TermPickerField
            label="Next term"
            value={toTerm?.id}
            onChange={setToTermId}
            hint={toTerm && formatTermDates(toTerm)}
            error={isSubmitted && !toTerm ? "Choose the next term, or add it." : undefined}
          />
          <TextLink label="Add a new term" onPress={() => setIsAddingTerm(true)} />
        </Column>
        <SwitchField
          label="Copy course content"
          hint="Notes and their photos. Assignments, marks and attendance are never copied."
          value={copyContent}
          onChange={setCopyContent}
        />
      </FormScreen>
      {isAddingTerm && (
        <TermSheet
          onSaved={fromTerm ? setToTermId : setFromTermId}
          onClose={() => setIsAddingTerm(false)}
        />
      )}
    </>
  );
}
