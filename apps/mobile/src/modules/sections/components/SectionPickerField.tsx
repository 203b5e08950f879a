import type { ReactElement } from "react";

import type { FieldProps } from "@/components/form/FieldFrame";
import { SelectField } from "@/components/form/SelectField";

import { useSection } from "../hooks/sectionQueries";
import { useSectionOptions } from "../hooks/useSectionOptions";
import { toSectionOption } from "../model/sectionLabels";

interface SectionPickerFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (sectionId: string | null) => void;
  placeholder?: string;
  clearable?: boolean;
}

export function SectionPickerField(field: SectionPickerFieldProps): ReactElement {
  const source = useSectionOptions();
  const isListed = source.options.some((option) => option.value === field.value);
  const selectedSection = useSection(isListed ? null : field.value).data;
  return (
    <SelectField
      placeholder="Choose a section"
      {...field}
      {...source}
      selectedOptions={selectedSection && [toSectionOption(selectedSection)]}
    />
  );
}
