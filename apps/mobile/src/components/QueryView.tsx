import type { ReactElement, ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import type { QueryState } from "./queryState";
import { SkeletonRows } from "./Skeleton";

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, cached data included, or else its offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return <>{isEmpty?.(query.data) ? empty : children(query.data)}</>;
  }
  if (query.fetchStatus === "paused") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not available offline"
        message="This isn't saved on your phone yet. It will load when you're back online."
      />
    );
  }
  if (query.error && query.fetchStatus === "idle") {
    return <ErrorState message={query.error.message} onRetry={() => void query.refetch()} />;
  }
  return <>{skeleton}</>;
}
