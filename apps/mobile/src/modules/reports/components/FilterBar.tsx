import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { useSection } from "@/modules/sections/hooks/sectionQueries";
import { useTerms } from "@/modules/terms/hooks/termQueries";
import { spacing } from "@/theme/tokens";
import { formatDateRange } from "@/time/format";
import { useToday } from "@/time/hooks";

import type { FilterState } from "../hooks/useReportFilter";
import { findPreset } from "../model/reportFilter";
import { DateRangeSheet } from "./DateRangeSheet";
import { CourseSheet, SectionSheet, TermSheet } from "./FilterSheets";

type FilterName = "Term" | "Dates" | "Section" | "Course";

export interface FilterBarProps extends FilterState {
  hasCourseFilter?: boolean;
}

export function FilterBar({ hasCourseFilter = true, ...state }: FilterBarProps): ReactElement {
  const { termId, from, to, sectionId, courseId } = state.filter;
  const today = useToday();
  const { terms = [] } = useTerms();
  const section = useSection(sectionId).data;
  const course = useCourse(courseId).data;
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const closeSheet = (): void => setOpenFilter(null);
  const datesLabel =
    from && to && (findPreset({ from, to }, today)?.label ?? formatDateRange(from, to));

  /** `valueLabel` is undefined while the chosen record loads. */
  function renderChip(name: FilterName, value?: string, valueLabel?: string): ReactElement {
    return (
      <Chip
        label={valueLabel ?? name}
        accessibilityLabel={valueLabel ? `${name}, ${valueLabel}` : name}
        selected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.chips}
      >
        {terms.length > 0 &&
          renderChip("Term", termId, terms.find(({ id }) => id === termId)?.name)}
        {renderChip("Dates", from, datesLabel)}
        {renderChip("Section", sectionId, section?.name)}
        {hasCourseFilter && renderChip("Course", courseId, course?.code)}
      </ScrollView>
      {openFilter === "Term" && <TermSheet {...state} onClose={closeSheet} />}
      {openFilter === "Dates" && (
        <DateRangeSheet range={{ from, to }} onChange={state.changeFilter} onClose={closeSheet} />
      )}
      {openFilter === "Section" && <SectionSheet {...state} onClose={closeSheet} />}
      {openFilter === "Course" && <CourseSheet {...state} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's gutter, so that chips scroll to the edge.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
