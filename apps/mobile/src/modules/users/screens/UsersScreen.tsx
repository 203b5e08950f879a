import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { useCurrentTenant } from "@/api/account";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { formatCount } from "@/components/formatCount";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { SearchField } from "@/components/SearchField";
import { SectionHeader } from "@/components/SectionHeader";
import { useDebouncedValue } from "@/components/useDebouncedValue";

import { UserFilterSheet } from "../components/UserFilterSheet";
import { UserRow } from "../components/UserRow";
import { useSyncedUsers } from "../hooks/userQueries";
import { countFilters, EMPTY_SELECTION, toUserFilter } from "../model/userFilter";
import { roleSchema } from "../model/userForm";

const ROLE_OPTIONS = [
  { value: "all", label: "All" },
  { value: "student", label: "Students" },
  { value: "faculty", label: "Faculty" },
  { value: "admin", label: "Admins" },
] as const;

const EMPTY_TITLES = {
  student: "No students yet",
  faculty: "No faculty yet",
  admin: "No admins yet",
};

export function UsersScreen(): ReactElement {
  const tenant = useCurrentTenant();
  const role = roleSchema.safeParse(useLocalSearchParams().role).data;
  const [searchInput, setSearchInput] = useState("");
  const search = useDebouncedValue(searchInput.trim());
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { query, users } = useSyncedUsers({ ...toUserFilter(selection), role, search });

  const filterCount = countFilters(selection);
  const addUser = (): void => router.push(`/users/new?role=${role ?? "student"}`);
  const clearFilters = (): void => setSelection(EMPTY_SELECTION);

  return (
    <>
      <ListScreen
        variant="tab"
        title="Users"
        eyebrow={tenant.name}
        actions={
          <>
            <IconButton
              icon="options-outline"
              label="Filters"
              hasBadge={filterCount > 0}
              onPress={() => setIsFilterOpen(true)}
            />
            <IconButton icon="person-add" label="Add user" variant="primary" onPress={addUser} />
          </>
        }
        toolbar={
          <>
            <SearchField
              label="Name, email or roll number"
              value={searchInput}
              onChangeText={setSearchInput}
            />
            <FilterChips
              label="Role"
              options={ROLE_OPTIONS}
              value={role ?? "all"}
              onChange={(value) => router.setParams({ role: value })}
            />
          </>
        }
        listHeader={
          filterCount > 0 && (
            <SectionHeader
              title={`${formatCount(filterCount, "filter")} on`}
              action={{ label: "Clear filters", onPress: clearFilters }}
            />
          )
        }
        query={query}
        items={users}
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} />}
        empty={
          role && !search && filterCount === 0 ? (
            <EmptyState
              icon="people-outline"
              title={EMPTY_TITLES[role]}
              message="Add people one by one, or import a spreadsheet from Home."
              action={{ label: "Add the first", icon: "add", onPress: addUser }}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title="No one matches"
              message="Check the spelling, or use fewer filters."
            />
          )
        }
      />
      {isFilterOpen && (
        <UserFilterSheet
          selection={selection}
          onChange={setSelection}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}
