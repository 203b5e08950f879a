import { useState } from "react";

import type { PickerSource } from "@/components/form/pickerOptions";
import { useSyncedList } from "@/sync/usePendingWrites";

import { matchesFilter, type UserFilter } from "../model/userFilter";
import { toUserOption } from "../model/userLabels";
import { useUsers } from "./users";

/** The options of a picker of enabled users, searched on the server. For admins only. */
export function useUserOptions(baseFilter: UserFilter): PickerSource {
  const [search, setSearch] = useState("");
  const filter = { disabled: false, ...baseFilter, search };
  const query = useUsers(filter);
  const users = useSyncedList("user", query.data, (user) => matchesFilter(user, filter)) ?? [];
  return {
    options: users.filter((user) => !user.isDeleted).map(toUserOption),
    remote: { query, onSearchChange: setSearch },
    emptyMessage: "Add people first, on the Users tab.",
  };
}
