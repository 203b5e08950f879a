import { router } from "expo-router";
import type { ReactElement } from "react";

import type { RecordCounts } from "@/api/schema";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";

import { listSetupSteps } from "../model/setupSteps";

/** Shown until every required step is done. */
export function SetupChecklist({ counts }: { counts: RecordCounts }): ReactElement | null {
  const steps = listSetupSteps(counts);
  if (steps.every((step) => step.isDone || step.isOptional)) return null;

  return (
    <>
      <SectionHeader
        title="Set up your college"
        detail={`${steps.filter((step) => step.isDone).length} of ${steps.length}`}
      />
      <RowGroup>
        {steps.map((step) => (
          <ListRow
            key={step.title}
            icon={step.isDone ? "checkmark" : step.icon}
            tint={step.isDone ? "neutral" : "primary"}
            title={step.title}
            subtitle={step.isDone ? "Done" : step.description}
            onPress={() => router.navigate(step.href)}
          />
        ))}
      </RowGroup>
    </>
  );
}
