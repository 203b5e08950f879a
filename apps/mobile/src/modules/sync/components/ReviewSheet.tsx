import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { Column } from "@/components/Stack";
import { getRecordVersion } from "@/sync/baseVersion";
import type { PendingWrite } from "@/sync/pendingWrite";
import { useWriteQueue } from "@/sync/usePendingWrites";
import type { ReviewSource } from "@/sync/write";
import { useTimeZone } from "@/time/hooks";

import { useServerRecord } from "../hooks/useServerRecord";
import { buildReviewRows } from "../model/review";
import { ReviewTable } from "./ReviewTable";

interface ReviewSheetProps {
  write: PendingWrite;
  source: ReviewSource;
  onClose(): void;
}

/** Lets the user choose between a conflicting write and the server's current record. */
export function ReviewSheet({ write, source, onClose }: ReviewSheetProps): ReactElement {
  const queue = useWriteQueue();
  const timeZone = useTimeZone();
  const query = useServerRecord(source);
  const serverVersion = getRecordVersion(query.data);
  const { title, fields, action } = write.description;

  function keepUserValues(version: string): void {
    onClose();
    void queue.reapply(write.id, version);
  }

  function keepServerValues(): void {
    onClose();
    void queue.discard(write.id);
  }

  const footer = query.isSuccess && (
    <Column gap="sm">
      {serverVersion !== null && (
        <Button
          label={action === "delete" ? "Delete anyway" : "Keep mine"}
          variant={action === "delete" ? "danger" : "primary"}
          onPress={() => keepUserValues(serverVersion)}
        />
      )}
      <Button
        label={query.data === null ? "Discard mine" : "Keep current"}
        variant="secondary"
        onPress={keepServerValues}
      />
    </Column>
  );

  return (
    <Sheet visible onClose={onClose} title="Changed elsewhere" subtitle={title} footer={footer}>
      <QueryView query={query}>
        {(record) =>
          record === null ? (
            <Callout
              tone="warning"
              message="Someone deleted this, so your change can't be applied."
            />
          ) : (
            <ReviewTable rows={buildReviewRows(fields, record, timeZone)} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
