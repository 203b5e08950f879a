import type { ReactElement } from "react";

import type { RolloverSummary } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Callout } from "@/components/Callout";
import { confirmAction } from "@/components/confirm";
import { formatCount } from "@/components/formatCount";
import { FormScreen } from "@/components/FormScreen";
import { HeroCard } from "@/components/HeroCard";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Column } from "@/components/Stack";
import { StatStrip } from "@/components/Stats";
import { Text } from "@/components/Text";
import { useBackHandler } from "@/components/useBackHandler";
import { formatDateWithYear } from "@/time/format";

import { useRollover } from "../hooks/rolloverMutations";
import {
  buildRolloverRequest,
  findMergedSections,
  type Destinations,
  type RolloverTerms,
} from "../model/rolloverPlan";
import { formatTermDates } from "../model/termLabels";
import { DestinationBadge } from "./DestinationBadge";

interface RolloverReviewStepProps {
  terms: RolloverTerms;
  destinations: Destinations;
  summary: RolloverSummary;
  onApplied: () => void;
  onBack: () => void;
}

export function RolloverReviewStep({
  terms,
  destinations,
  summary,
  onApplied,
  onBack,
}: RolloverReviewStepProps): ReactElement {
  const { fromTerm, toTerm, copyContent } = terms;
  const { students, assignedCourseCount, skippedCourseCodes } = summary;
  const movedSections = summary.sections.filter(({ id }) => destinations[id]);
  const mergedNames = findMergedSections(summary.sections, destinations).map(({ name }) => name);
  const rollover = useRollover();
  useBackHandler(onBack);

  const submit = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Roll over to ${toTerm.name}?`,
      message: `This can't be undone in one step, and ${fromTerm.name} can be rolled over only once.`,
      confirmLabel: "Confirm",
    });
    if (isConfirmed)
      rollover.mutate(buildRolloverRequest(terms, destinations), { onSuccess: onApplied });
  };

  return (
    <FormScreen
      title="Review"
      eyebrow="Rollover · Step 3 of 3"
      onBack={onBack}
      submitLabel="Roll over"
      onSubmit={() => void submit()}
      isSubmitting={rollover.isPending}
      errorMessage={rollover.error?.message}
    >
      <HeroCard>
        <Badge label={`After ${fromTerm.name}`} variant="onHero" />
        <Column gap="xxs">
          <Text variant="heading" color="onHero">
            {toTerm.name}
          </Text>
          <Text variant="caption" color="onHero">
            {formatTermDates(toTerm)}
          </Text>
        </Column>
      </HeroCard>

      <Column gap="md">
        <SectionHeader title="To be copied" />
        <RowGroup>
          <ListRow
            icon="book"
            title={formatCount(summary.copiedCourseCount, "course")}
            subtitle="With their faculty and sections"
          />
          <ListRow
            icon="calendar"
            title={formatCount(summary.copiedSlotCount, "timetable slot")}
            subtitle="Same days, times and rooms"
          />
          {copyContent && (
            <ListRow
              icon="document-text"
              title={formatCount(summary.copiedContentCount, "content item")}
              subtitle="With their photos"
            />
          )}
        </RowGroup>
        {assignedCourseCount > 0 && (
          <Callout
            message={`${formatCount(assignedCourseCount, "course")} without a term will join ${fromTerm.name} and end on ${formatDateWithYear(fromTerm.endsOn)}.`}
          />
        )}
        {skippedCourseCodes.length > 0 && (
          <Callout
            tone="warning"
            title={`Already in ${toTerm.name}, so not copied`}
            message={skippedCourseCodes.join(", ")}
          />
        )}
      </Column>

      <Column gap="md">
        <SectionHeader title="Students" detail={`From ${formatDateWithYear(toTerm.startsOn)}`} />
        <StatStrip
          stats={[
            { label: "Moving", value: students.movingCount },
            { label: "Staying", value: students.stayingCount, tone: "neutral" },
            { label: "Leaving", value: students.leavingCount, tone: "warning" },
          ]}
        />
        {mergedNames.length > 0 && (
          <Callout
            tone="warning"
            title="Two groups will share a section"
            message={`Students move into ${mergedNames.join(", ")}, and those already there stay. Go back if they should move on.`}
          />
        )}
        {movedSections.length > 0 && (
          <RowGroup>
            {movedSections.map((section) => (
              <ListRow
                key={section.id}
                title={section.name}
                subtitle={formatCount(section.studentCount, "student")}
                trailing={<DestinationBadge destination={destinations[section.id]} />}
              />
            ))}
          </RowGroup>
        )}
      </Column>
    </FormScreen>
  );
}
