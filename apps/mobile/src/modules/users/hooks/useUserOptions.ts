import { useState } from "react";

import type { PickerSource } from "@/components/form/pickerOptions";

import type { UserFilter } from "../model/userFilter";
import { toUserOption } from "../model/userLabels";
import { useSyncedUsers } from "./userQueries";

/** The options of a picker of enabled users, searched on the server. For admins only. */
export function useUserOptions(filter: UserFilter): PickerSource {
  const [search, setSearch] = useState("");
  const { query, users = [] } = useSyncedUsers({ disabled: false, ...filter, search });
  return {
    options: users.filter((user) => !user.isDeleted).map(toUserOption),
    remote: { query, onSearchChange: setSearch },
    emptyMessage: "Add people first, on the Users tab.",
  };
}
