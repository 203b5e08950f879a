import type { ReactElement } from "react";

import { isAccessLost } from "@/api/ApiError";
import type { ContentItem } from "@/api/schema";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonCards } from "@/components/Skeleton";
import type { Synced } from "@/sync/applyPreviews";

import { useContentItem } from "../hooks/contentQueries";
import { UnavailableScreen } from "./UnavailableScreen";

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
  if (isAccessLost(query.error)) return <UnavailableScreen title={title} />;
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonCards count={2} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
