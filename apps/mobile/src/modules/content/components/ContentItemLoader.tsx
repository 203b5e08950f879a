import type { ReactElement } from "react";

import type { ContentItem } from "@/api/schema";
import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
import { SkeletonCards } from "@/components/Skeleton";
import type { Synced } from "@/sync/applyPreviews";

import { useContentItem } from "../hooks/contentQueries";

interface ContentItemLoaderProps {
  contentId: string;
  title: string;
  children: (item: Synced<ContentItem>, refetch: () => Promise<unknown>) => ReactElement;
}

/** Renders `children` with the item, or else a screen with the reason that it is missing. */
export function ContentItemLoader({
  contentId,
  title,
  children,
}: ContentItemLoaderProps): ReactElement {
  const { query, item } = useContentItem(contentId);
  if (item) return children(item, query.refetch);
  return <QueryFallbackScreen title={title} query={query} skeleton={<SkeletonCards count={2} />} />;
}
