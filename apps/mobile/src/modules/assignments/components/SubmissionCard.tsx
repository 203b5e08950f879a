import type { ReactElement } from "react";

import type { Submission } from "@/api/schema";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { IconBox } from "@/components/IconBox";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useNow } from "@/time/hooks";

import { formatInlineInstant } from "../model/assignmentLabels";
import { toWork } from "../model/work";
import { LateBadge } from "./LateBadge";
import { WorkContent } from "./WorkContent";

/** The student's own work, as the server holds it. */
export function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const now = useNow();
  return (
    <Card>
      <Row gap="md">
        <IconBox icon="checkmark" round />
        <Column flex gap="xxs">
          <Text role="heading" aria-level={2} variant="section">
            Submitted
          </Text>
          <Text variant="caption" color="secondary">
            Received {formatInlineInstant(submission.submittedAt, now)}
          </Text>
        </Column>
        {submission.late && <LateBadge />}
      </Row>
      <Divider />
      <WorkContent work={toWork(submission)} />
    </Card>
  );
}
