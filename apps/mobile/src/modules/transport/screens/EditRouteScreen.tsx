import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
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
    <QueryFallbackScreen
      title="Edit route"
      query={query}
      skeleton={<SkeletonCards count={5} height={48} />}
    />
  );
}
