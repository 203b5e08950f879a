import { router } from "expo-router";
import type { ReactElement } from "react";

import { isAccessLost } from "@/api/ApiError";
import { EmptyState } from "@/components/EmptyState";
import type { QueryState } from "@/components/queryState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonCards } from "@/components/Skeleton";

interface QueryFallbackScreenProps {
  title: string;
  query: QueryState;
}

/** The loading, offline, error or deleted state of a screen about one assignment. */
export function QueryFallbackScreen({ title, query }: QueryFallbackScreenProps): ReactElement {
  const { error, fetchStatus, refetch } = query;
  return (
    <Screen title={title}>
      {isAccessLost(error) ? (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title="No longer available"
          message="This assignment was deleted, or it belongs to a course you aren't in."
          action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <QueryView
          query={{ data: undefined, error, fetchStatus, refetch }}
          skeleton={<SkeletonCards count={3} height={140} />}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
