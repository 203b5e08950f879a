import { useState, type ReactElement } from "react";

import type { RolloverSection, RolloverSummary } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { useBackHandler } from "@/components/useBackHandler";
import { formatDateWithYear } from "@/time/format";

import { useRolloverPreview } from "../hooks/rolloverMutations";
import { buildRolloverRequest, type Destinations, type RolloverTerms } from "../model/rolloverPlan";
import { DestinationBadge } from "./DestinationBadge";
import { DestinationSheet } from "./DestinationSheet";

interface RolloverStudentsStepProps {
  terms: RolloverTerms;
  sections: RolloverSection[];
  destinations: Destinations;
  onDestinationsChange: (destinations: Destinations) => void;
  onContinue: (summary: RolloverSummary) => void;
  onBack: () => void;
}

export function RolloverStudentsStep({
  terms,
  sections,
  destinations,
  onDestinationsChange,
  onContinue,
  onBack,
}: RolloverStudentsStepProps): ReactElement {
  const preview = useRolloverPreview();
  const [openSection, setOpenSection] = useState<RolloverSection | null>(null);
  useBackHandler(onBack);

  const submit = (): void =>
    preview.mutate(buildRolloverRequest(terms, destinations), { onSuccess: onContinue });
  const firstDay = formatDateWithYear(terms.toTerm.startsOn);

  return (
    <>
      <ListScreen
        title="Move students"
        eyebrow="Rollover · Step 2 of 3"
        onBack={onBack}
        items={sections}
        getKey={(section) => section.id}
        getSectionTitle={(section) => `Year ${section.year}`}
        listHeader={
          sections.length > 0 && (
            <Callout message={`Tap a section to choose where its students are from ${firstDay}.`} />
          )
        }
        renderItem={(section) => (
          <ListRow
            icon="people"
            title={section.name}
            subtitle={formatCount(section.studentCount, "student")}
            trailing={<DestinationBadge destination={destinations[section.id]} />}
            showChevron
            onPress={() => setOpenSection(section)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No students to move"
            message={`Students added after ${terms.fromTerm.name} ended stay in their sections.`}
          />
        }
        footer={
          <>
            {preview.error && <Callout tone="danger" message={preview.error.message} />}
            <Button label="Preview rollover" loading={preview.isPending} onPress={submit} />
          </>
        }
      />
      {openSection && (
        <DestinationSheet
          section={openSection}
          destination={destinations[openSection.id]}
          onChange={(destination) =>
            onDestinationsChange({ ...destinations, [openSection.id]: destination })
          }
          onClose={() => setOpenSection(null)}
        />
      )}
    </>
  );
}
