import type { ReactElement } from "react";

import type { PickerSource } from "@/components/form/pickerOptions";
import { PickerSheet } from "@/components/form/PickerSheet";
import { useCourseOptions } from "@/modules/courses/hooks/useCourseOptions";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";
import { useTerms } from "@/modules/terms/hooks/termQueries";
import { formatDateRange } from "@/time/format";

import type { FilterState } from "../hooks/useReportFilter";

interface FilterSheetProps extends FilterState {
  onClose: () => void;
}

interface OptionSheetProps extends PickerSource {
  title: string;
  /** The label of the first option, which clears `value`. */
  clearLabel: string;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  onClose: () => void;
}

function OptionSheet({
  clearLabel,
  value,
  onChange,
  options,
  ...sheet
}: OptionSheetProps): ReactElement {
  return (
    <PickerSheet
      {...sheet}
      visible
      options={value ? [{ value: "", label: clearLabel }, ...options] : options}
      selectedValues={value ? [value] : []}
      onSelect={(option) => onChange(option.value || undefined)}
    />
  );
}

export function TermSheet({ filter, changeFilter, onClose }: FilterSheetProps): ReactElement {
  const { terms = [] } = useTerms();
  return (
    <OptionSheet
      title="Term"
      clearLabel="No term filter"
      options={terms.map(({ id, name, startsOn, endsOn }) => ({
        value: id,
        label: name,
        description: formatDateRange(startsOn, endsOn),
      }))}
      value={filter.termId}
      onChange={(termId) => changeFilter({ termId, courseId: undefined })}
      onClose={onClose}
    />
  );
}

export function SectionSheet({ filter, changeFilter, onClose }: FilterSheetProps): ReactElement {
  return (
    <OptionSheet
      {...useSectionOptions()}
      title="Section"
      clearLabel="All sections"
      value={filter.sectionId}
      onChange={(sectionId) => changeFilter({ sectionId })}
      onClose={onClose}
    />
  );
}

export function CourseSheet({ filter, changeFilter, onClose }: FilterSheetProps): ReactElement {
  const { termId, sectionId, from } = filter;
  return (
    <OptionSheet
      {...useCourseOptions({ scope: termId || from ? "all" : "current", termId, sectionId })}
      title="Course"
      clearLabel="All courses"
      value={filter.courseId}
      onChange={(courseId) => changeFilter({ courseId })}
      onClose={onClose}
    />
  );
}
