import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Assignment, Submission } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { FormTextField } from "@/components/form/FormField";
import { IconButton } from "@/components/IconButton";
import { joinDetails } from "@/components/joinText";
import { Screen, type ScreenProps } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/sync/useIsOnline";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { useGradeForm } from "../hooks/useGradeForm";
import { formatScore } from "../model/assignmentLabels";
import type { SubmittedEntry } from "../model/roster";
import { toWork } from "../model/work";
import { LateBadge } from "./LateBadge";
import { WorkContent } from "./WorkContent";

function describeChange(name: string, { marks }: Submission, maxMarks: number): string {
  return marks === null
    ? `${name} replaced this submission while you were grading. This is the new version.`
    : `This was graded ${formatScore(marks, maxMarks)} in the meantime. Saving replaces that grade.`;
}

interface GradingFormProps extends Pick<ScreenProps, "title" | "eyebrow" | "toolbar"> {
  assignment: Assignment;
  entry: SubmittedEntry;
  saveLabel: string;
  onSaved(): void;
  onPrevious: (() => void) | undefined;
  onSkip: (() => void) | undefined;
}

export function GradingForm({
  assignment: { maxMarks },
  entry,
  saveLabel,
  onSaved,
  onPrevious,
  onSkip,
  ...chrome
}: GradingFormProps): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const { control, submission, isChangedElsewhere, isSaving, errorMessage, saveGrade } =
    useGradeForm(entry.submission, maxMarks, onSaved);

  return (
    <Screen
      {...chrome}
      footer={
        <>
          {!isOnline && (
            <Callout
              tone="warning"
              icon="cloud-offline-outline"
              message="Grading needs a connection. What you type is kept on this phone."
            />
          )}
          {errorMessage ? <Callout tone="danger" message={errorMessage} /> : null}
          <Row>
            <IconButton
              icon="arrow-back"
              label="Previous"
              disabled={!onPrevious || isSaving}
              onPress={() => onPrevious?.()}
            />
            <Button
              label={saveLabel}
              loading={isSaving}
              disabled={!isOnline}
              onPress={saveGrade}
              style={styles.saveButton}
            />
            <Button
              variant="ghost"
              label={submission.marks === null ? "Skip" : "Next"}
              disabled={!onSkip || isSaving}
              onPress={() => onSkip?.()}
            />
          </Row>
        </>
      }
    >
      {isChangedElsewhere && (
        <Callout tone="warning" message={describeChange(entry.name, submission, maxMarks)} />
      )}
      <Card>
        <Row gap="md">
          <Avatar name={entry.name} />
          <Column flex gap="xxs">
            <Text role="heading" aria-level={2} variant="section">
              {entry.name}
            </Text>
            <Text variant="caption" color="secondary">
              {joinDetails(entry.rollNumber, entry.sectionName)}
            </Text>
          </Column>
        </Row>
        <Row gap="xs" wrap>
          <Badge
            label={formatInstant(submission.submittedAt, now)}
            tint="neutral"
            icon="paper-plane-outline"
          />
          {submission.late && <LateBadge />}
          {submission.marks !== null && <Badge label="Graded" icon="checkmark-circle" />}
        </Row>
        <Divider />
        <WorkContent work={toWork(submission)} />
      </Card>
      <FormTextField
        control={control}
        name="marks"
        label={`Marks out of ${maxMarks}`}
        keyboardType="decimal-pad"
        selectTextOnFocus
        onSubmitEditing={saveGrade}
      />
      <FormTextField
        control={control}
        name="feedback"
        label="Feedback"
        placeholder="Optional"
        multiline
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
