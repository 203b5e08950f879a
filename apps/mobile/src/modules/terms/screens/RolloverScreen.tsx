import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { RolloverSummary } from "@/api/schema";
import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
import { SkeletonCards } from "@/components/Skeleton";
import { showToast } from "@/components/toast";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";

import { RolloverReviewStep } from "../components/RolloverReviewStep";
import { RolloverStudentsStep } from "../components/RolloverStudentsStep";
import { RolloverTermsStep } from "../components/RolloverTermsStep";
import { useTerms } from "../hooks/termQueries";
import type { Destinations, RolloverTerms } from "../model/rolloverPlan";

type Progress =
  | { step: "terms"; terms?: RolloverTerms }
  | { step: "students" | "review"; terms: RolloverTerms; summary: RolloverSummary };

export function RolloverScreen(): ReactElement {
  const { query } = useTerms();
  const [progress, setProgress] = useState<Progress>({ step: "terms" });
  const [destinations, setDestinations] = useState<Destinations>({});
  const { allowLeave } = useUnsavedChangesGuard(Object.values(destinations).some(Boolean));

  if (query.data === undefined) {
    return (
      <QueryFallbackScreen
        title="Rollover"
        query={query}
        skeleton={<SkeletonCards count={3} height={64} />}
      />
    );
  }

  switch (progress.step) {
    case "terms":
      return (
        <RolloverTermsStep
          initialTerms={progress.terms}
          onContinue={(terms, summary) => {
            // The later steps show only these sections, so a destination of any other must not be sent.
            setDestinations(
              Object.fromEntries(summary.sections.map(({ id }) => [id, destinations[id]])),
            );
            setProgress({ step: "students", terms, summary });
          }}
        />
      );
    case "students":
      return (
        <RolloverStudentsStep
          terms={progress.terms}
          sections={progress.summary.sections}
          destinations={destinations}
          onDestinationsChange={setDestinations}
          onContinue={(summary) => setProgress({ ...progress, step: "review", summary })}
          onBack={() => setProgress({ step: "terms", terms: progress.terms })}
        />
      );
    case "review":
      return (
        <RolloverReviewStep
          terms={progress.terms}
          destinations={destinations}
          summary={progress.summary}
          onApplied={() => {
            showToast(`${progress.terms.toTerm.name} is ready`);
            allowLeave();
            router.dismissTo("/terms");
          }}
          onBack={() => setProgress({ ...progress, step: "students" })}
        />
      );
  }
}
