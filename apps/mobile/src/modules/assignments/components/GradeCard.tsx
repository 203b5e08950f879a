import type { ReactElement } from "react";

import { HeroCard } from "@/components/HeroCard";
import { ProgressBar } from "@/components/ProgressBar";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";

import { formatScore } from "../model/assignmentLabels";

interface GradeCardProps {
  marks: number;
  maxMarks: number;
  feedback: string | null;
}

export function GradeCard({ marks, maxMarks, feedback }: GradeCardProps): ReactElement {
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="caption" color="onHero">
          Your marks
        </Text>
        <Text variant="display" color="onHero">
          {formatScore(marks, maxMarks)}
        </Text>
      </Column>
      <ProgressBar onHero value={marks / maxMarks} label="Marks" />
      {feedback ? (
        <Column gap="xxs">
          <Text variant="captionStrong" color="onHero">
            Feedback
          </Text>
          <Text color="onHero" selectable>
            {feedback}
          </Text>
        </Column>
      ) : null}
    </HeroCard>
  );
}
