import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SearchField } from "@/components/SearchField";
import { useDebouncedValue } from "@/components/useDebouncedValue";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useSyncedList } from "@/sync/usePendingWrites";

import { useRoutes } from "../hooks/routeQueries";
import { describeRoute, formatEndStops } from "../model/routeLabels";

function openNewRoute(): void {
  router.push("/routes/new");
}

export function RoutesScreen(): ReactElement {
  const [searchInput, setSearchInput] = useState("");
  const search = useDebouncedValue(searchInput.trim());
  const query = useRoutes(search);
  const routes = useSyncedList("route", query.data, () => !search);

  return (
    <ListScreen
      title="Transport"
      actions={<IconButton icon="add" label="Add route" variant="primary" onPress={openNewRoute} />}
      toolbar={
        <SearchField label="Search routes" value={searchInput} onChangeText={setSearchInput} />
      }
      query={query}
      items={routes}
      getKey={(route) => route.id}
      renderItem={(route) => (
        <ListRow
          icon="bus"
          title={route.name}
          subtitle={`${formatEndStops(route)}\n${describeRoute(route)}`}
          trailing={
            route.syncState && <SyncBadge state={route.syncState} isDeleted={route.isDeleted} />
          }
          onPress={() => router.push(`/routes/${route.id}`)}
        />
      )}
      empty={
        search ? (
          <EmptyState
            icon="search-outline"
            title="No route matches"
            message="Check the spelling or try fewer letters."
          />
        ) : (
          <EmptyState
            icon="bus-outline"
            title="No routes yet"
            message="Add a route with its stops, then its buses and the students who ride it."
            action={{ label: "Add the first", icon: "add", onPress: openNewRoute }}
          />
        )
      }
    />
  );
}
