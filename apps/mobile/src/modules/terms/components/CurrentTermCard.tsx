import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Term } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { ProgressBar } from "@/components/ProgressBar";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useToday } from "@/time/hooks";

import { formatTermDates, getTermProgress } from "../model/termLabels";

function TermProgress({ term }: { term: Term }): ReactElement {
  const { week, weekCount } = getTermProgress(term, useToday());
  return (
    <>
      <Badge label={`Week ${week} of ${weekCount}`} variant="onHero" />
      <Column gap="xxs">
        <Text variant="heading" color="onHero">
          {term.name}
        </Text>
        <Text variant="caption" color="onHero">
          {formatTermDates(term)}
        </Text>
      </Column>
      <ProgressBar value={week / weekCount} label="Progress of the term" onHero />
    </>
  );
}

/** The running term, if any, and the entry to the rollover. */
export function CurrentTermCard({ term }: { term: Term | undefined }): ReactElement {
  return (
    <HeroCard>
      {term ? (
        <TermProgress term={term} />
      ) : (
        <Column gap="xxs">
          <Text variant="heading" color="onHero">
            No term is running
          </Text>
          <Text variant="caption" color="onHero">
            Carry courses, the timetable and students into the next one.
          </Text>
        </Column>
      )}
      <Button
        label="Roll over to the next term"
        icon="play-forward"
        variant="onHero"
        onPress={() => router.push("/terms/rollover")}
      />
    </HeroCard>
  );
}
