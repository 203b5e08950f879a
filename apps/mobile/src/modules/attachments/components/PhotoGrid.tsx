import { type ReactElement, useState } from "react";

import { Row } from "@/components/Stack";
import type { PendingWrite } from "@/sync/pendingWrite";

import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoGridProps {
  attachmentIds: readonly string[];
  states?: PendingWrite["photoStates"];
  layout?: "tiles" | "pages";
}

/** The photos of a record. Each opens the full-screen viewer. */
export function PhotoGrid({
  attachmentIds,
  states,
  layout = "tiles",
}: PhotoGridProps): ReactElement | null {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (attachmentIds.length === 0) return null;

  return (
    <Row wrap gap="sm">
      {attachmentIds.map((id, index) => (
        <PhotoTile
          key={id}
          attachmentId={id}
          label={`Photo ${index + 1} of ${attachmentIds.length}`}
          state={states?.[id]}
          isPage={layout === "pages"}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          attachmentIds={attachmentIds}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}
