import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { confirmAction } from "@/components/confirm";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { PendingWrite } from "@/sync/pendingWrite";
import { useIsOnline } from "@/sync/useIsOnline";
import { useWriteQueue } from "@/sync/usePendingWrites";

import { getQueuedWork, LATE_CONFIRMATION_CODE } from "../model/submissionWrites";
import { WorkContent } from "./WorkContent";

const RECEIPT_NOTE = "The time your college receives it counts.";

function describeProgress({ status, error }: PendingWrite, isOnline: boolean): string {
  if (status === "sending") return "Sending now.";
  if (!isOnline) return `It will be sent when you're back online. ${RECEIPT_NOTE}`;
  if (error) return `Sending was interrupted and will be tried again. ${RECEIPT_NOTE}`;
  return `It will be sent shortly. ${RECEIPT_NOTE}`;
}

/** The one action that can move a stalled write forward, if there is one. */
function RecoveryButton({ write }: { write: PendingWrite }): ReactElement | null {
  const queue = useWriteQueue();
  const isOnline = useIsOnline();
  const { id, status, error } = write;
  if (!error || status === "sending" || error.code === "already_graded") return null;
  if (error.code === LATE_CONFIRMATION_CODE) {
    return <Button label="Submit late" onPress={() => void queue.confirm(id)} />;
  }
  if (error.kind === "conflict")
    return <Button label="Review" onPress={() => router.push("/sync")} />;
  return isOnline ? <Button label="Retry now" onPress={() => void queue.retry(id)} /> : null;
}

export function QueuedSubmissionCard({ write }: { write: PendingWrite }): ReactElement {
  const queue = useWriteQueue();
  const isOnline = useIsOnline();
  const isFailed = write.status === "failed";

  async function discardWrite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard this version?",
      message: "Its answer and new photos will be removed from this phone.",
      confirmLabel: "Discard",
      destructive: true,
    });
    if (isConfirmed) await queue.discard(write.id);
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="section">
          Not submitted yet
        </Text>
        <SyncBadge state={isFailed ? "failed" : "waiting"} />
      </Row>
      {isFailed && write.error ? (
        <Callout tone="danger" message={write.error.title} />
      ) : (
        <Callout tone="warning" message={describeProgress(write, isOnline)} />
      )}
      <WorkContent work={getQueuedWork(write)} states={write.photoStates} />
      <RecoveryButton write={write} />
      {write.status !== "sending" && (
        <Button variant="ghost" label="Discard" onPress={() => void discardWrite()} />
      )}
    </Card>
  );
}
