import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonCards } from "@/components/Skeleton";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { RouteForm } from "../components/RouteForm";
import { useRoute } from "../hooks/routeQueries";

export function EditRouteScreen(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const query = useRoute(routeId);
  const route = useSyncedRecord("route", routeId, query.data);

  if (route) return <RouteForm route={route} />;
  return (
    <Screen title="Edit route">
      <QueryView query={query} skeleton={<SkeletonCards count={5} height={48} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
