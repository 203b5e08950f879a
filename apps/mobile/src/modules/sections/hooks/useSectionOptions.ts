import { useState } from "react";

import type { PickerSource } from "@/components/form/pickerOptions";
import { useSyncedList } from "@/sync/usePendingWrites";

import { toSectionOption } from "../model/sectionLabels";
import { useSections } from "./sectionQueries";

/** The options of a section picker, searched on the server. */
export function useSectionOptions(): PickerSource {
  const [search, setSearch] = useState("");
  const query = useSections(search);
  const sections = useSyncedList("section", query.data, () => !search) ?? [];
  return {
    options: sections.filter((section) => !section.isDeleted).map(toSectionOption),
    remote: { query, onSearchChange: setSearch },
    emptyMessage: "Add a section first, under Sections on Home.",
  };
}
