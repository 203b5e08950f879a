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

import { SectionSheet } from "../components/SectionSheet";
import { useSections } from "../hooks/sectionQueries";
import { describeSection } from "../model/sectionLabels";

export function SectionsScreen(): ReactElement {
  const [searchInput, setSearchInput] = useState("");
  const search = useDebouncedValue(searchInput.trim());
  const query = useSections(search);
  const sections = useSyncedList("section", query.data, () => !search);
  const [isAdding, setIsAdding] = useState(false);
  const addSection = (): void => setIsAdding(true);

  return (
    <>
      <ListScreen
        title="Sections"
        actions={
          <IconButton icon="add" label="Add section" variant="primary" onPress={addSection} />
        }
        toolbar={
          <SearchField label="Search sections" value={searchInput} onChangeText={setSearchInput} />
        }
        query={query}
        items={sections}
        getKey={(section) => section.id}
        renderItem={(section) => (
          <ListRow
            icon="albums"
            title={section.name}
            subtitle={describeSection(section)}
            trailing={
              section.syncState && (
                <SyncBadge state={section.syncState} isDeleted={section.isDeleted} />
              )
            }
            onPress={() => router.push(`/sections/${section.id}`)}
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="No section matches"
              message="Check the spelling or try fewer letters."
            />
          ) : (
            <EmptyState
              icon="albums-outline"
              title="No sections yet"
              message="A section is a group that attends class together: a class, an elective or a lab batch."
              action={{ label: "Add the first", icon: "add", onPress: addSection }}
            />
          )
        }
      />
      {isAdding && <SectionSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
