import type { ReactElement, ReactNode } from "react";

import { isAccessLost } from "@/api/ApiError";

import type { QueryState } from "./queryState";
import { QueryView } from "./QueryView";
import { Screen } from "./Screen";
import { SkeletonCards } from "./Skeleton";
import { UnavailableScreen } from "./UnavailableScreen";

interface QueryFallbackScreenProps {
  title: string;
  query: QueryState;
  skeleton?: ReactNode;
}

/** The loading, offline, error or deleted state of a screen that cannot render without `query`. */
export function QueryFallbackScreen({
  title,
  query: { error, fetchStatus, refetch },
  skeleton = <SkeletonCards count={3} height={140} />,
}: QueryFallbackScreenProps): ReactElement {
  if (isAccessLost(error)) return <UnavailableScreen title={title} />;
  return (
    <Screen title={title}>
      <QueryView query={{ data: undefined, error, fetchStatus, refetch }} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
