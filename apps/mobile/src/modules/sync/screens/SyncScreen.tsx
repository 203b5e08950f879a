import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { confirmAction } from "@/components/confirm";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { ScreenBannerProvider } from "@/components/ScreenBanner";
import { useServices } from "@/device/services";
import type { PendingWrite } from "@/sync/pendingWrite";
import { usePendingWrites, useWriteQueue } from "@/sync/usePendingWrites";

import { PendingWriteCard } from "../components/PendingWriteCard";
import { ReviewSheet } from "../components/ReviewSheet";
import { SyncStatusCard } from "../components/SyncStatusCard";

function isFailed(write: PendingWrite): boolean {
  return write.status === "failed";
}

export function SyncScreen(): ReactElement {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const queue = useWriteQueue();
  const writes = usePendingWrites();
  const [reviewedWrite, setReviewedWrite] = useState<PendingWrite | null>(null);

  async function syncNow(): Promise<void> {
    network.refreshReachability();
    await queue.flush();
    await queryClient.invalidateQueries();
  }

  async function confirmDiscard(write: PendingWrite): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: `“${write.description.title}” won't be sent, and what you entered will be lost.`,
      confirmLabel: "Discard",
      destructive: true,
    });
    if (isConfirmed) await queue.discard(write.id);
  }

  return (
    // The status card says what the banner would.
    <ScreenBannerProvider banner={null}>
      <ListScreen
        title="Sync"
        layout="cards"
        items={[...writes.filter(isFailed), ...writes.filter((write) => !isFailed(write))]}
        getKey={(write) => String(write.id)}
        getSectionTitle={(write) => (isFailed(write) ? "Needs your attention" : "Waiting to sync")}
        renderItem={(write) => (
          <PendingWriteCard
            key={write.id}
            write={write}
            onReview={() => setReviewedWrite(write)}
            onDiscard={() => void confirmDiscard(write)}
          />
        )}
        listHeader={<SyncStatusCard />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing waiting"
            message="Changes you make without a connection wait here until they're sent."
          />
        }
        onRefresh={syncNow}
      />
      {reviewedWrite?.description.review && (
        <ReviewSheet
          write={reviewedWrite}
          source={reviewedWrite.description.review}
          onClose={() => setReviewedWrite(null)}
        />
      )}
    </ScreenBannerProvider>
  );
}
