import { useState } from "react";

import type { PickerSource } from "@/components/form/pickerOptions";
import { useSyncedList } from "@/sync/usePendingWrites";

import { toRouteOption } from "../model/routeLabels";
import { useRoutes } from "./routeQueries";

/** The options of a route picker, searched on the server. For admins only. */
export function useRouteOptions(): PickerSource {
  const [search, setSearch] = useState("");
  const query = useRoutes(search);
  const routes = useSyncedList("route", query.data, () => !search) ?? [];
  return {
    options: routes.filter((route) => !route.isDeleted).map(toRouteOption),
    remote: { query, onSearchChange: setSearch },
    emptyMessage: "Add a route first, under Transport on Home.",
  };
}
