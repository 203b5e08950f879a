import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconBox } from "@/components/IconBox";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { findPrerequisites, type PendingWrite } from "@/sync/pendingWrite";
import { useIsOnline } from "@/sync/useIsOnline";
import { usePendingWrites, useWriteQueue } from "@/sync/usePendingWrites";
import type { WriteDescription } from "@/sync/write";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { describeWriteStatus } from "../model/syncMessages";
import { EnteredValues } from "./EnteredValues";

const ACTION_ICONS: Record<WriteDescription["action"], IconName> = {
  create: "add-circle-outline",
  update: "create-outline",
  delete: "trash-outline",
};

interface PendingWriteCardProps {
  write: PendingWrite;
  onReview(): void;
  onDiscard(): void;
}

export function PendingWriteCard({
  write,
  onReview,
  onDiscard,
}: PendingWriteCardProps): ReactElement {
  const queue = useWriteQueue();
  const writes = usePendingWrites();
  const isOnline = useIsOnline();
  const now = useNow();
  const { title, action, confirmation, review } = write.description;
  const isFailed = write.status === "failed";

  function getMainAction(): { label: string; onPress(): void } | null {
    if (write.error?.kind === "conflict") {
      return review ? { label: "Review", onPress: onReview } : null;
    }
    if (confirmation && write.error?.code === confirmation.code) {
      return { label: confirmation.label, onPress: () => void queue.confirm(write.id) };
    }
    const canSendNow = isOnline && findPrerequisites(write, writes).length === 0;
    if (!isFailed && !canSendNow) return null;
    return { label: "Retry", onPress: () => void queue.retry(write.id) };
  }

  const mainAction = getMainAction();
  const isSending = write.status === "sending";
  return (
    <Card>
      <Row gap="md" align="center">
        <IconBox
          icon={isFailed ? "alert-circle-outline" : ACTION_ICONS[action]}
          tint={isFailed ? "danger" : "warning"}
        />
        <Column flex gap="xxs">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondary">
            {formatInstant(new Date(write.createdAt), now)}
          </Text>
        </Column>
      </Row>
      <EnteredValues write={write} />
      <Row gap="sm" justify="flex-end" wrap>
        <Text
          style={styles.status}
          variant={isFailed ? "captionStrong" : "caption"}
          color={isFailed ? "danger" : "secondary"}
        >
          {describeWriteStatus(write, writes, { isOnline, timeZone: now.timeZone })}
        </Text>
        <Row gap="sm">
          <Button
            label="Discard"
            accessibilityLabel={`Discard: ${title}`}
            variant="dangerSoft"
            size="small"
            disabled={isSending}
            onPress={onDiscard}
          />
          {mainAction && (
            <Button
              {...mainAction}
              accessibilityLabel={`${mainAction.label}: ${title}`}
              size="small"
              loading={isSending}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

// The buttons sit beside the status where both fit, and wrap below it elsewhere.
const styles = StyleSheet.create({ status: { flexGrow: 1, flexBasis: 200 } });
