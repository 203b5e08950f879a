import type { ReactElement } from "react";

import type { RolloverSection } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { PickerSheet } from "@/components/form/PickerSheet";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";

import type { Destination } from "../model/rolloverPlan";

const LEAVING_OPTION: PickerOption = {
  value: "leaving",
  label: "Leaving",
  description: "Graduating, or the elective ends",
};

interface DestinationSheetProps {
  section: RolloverSection;
  destination: Destination | undefined;
  onChange: (destination: Destination | undefined) => void;
  onClose: () => void;
}

export function DestinationSheet({
  section,
  destination,
  onChange,
  onClose,
}: DestinationSheetProps): ReactElement {
  const source = useSectionOptions();
  const stayingOption = { value: section.id, label: `Stay in ${section.name}` };
  const otherOptions = source.options.filter(({ value }) => value !== section.id);

  const selectOption = ({ value, label }: PickerOption): void => {
    if (value === section.id) onChange(undefined);
    else onChange({ sectionId: value === LEAVING_OPTION.value ? null : value, label });
  };

  return (
    <PickerSheet
      {...source}
      visible
      onClose={onClose}
      title={`${section.name} next term`}
      options={[stayingOption, LEAVING_OPTION, ...otherOptions]}
      selectedValues={[destination ? (destination.sectionId ?? LEAVING_OPTION.value) : section.id]}
      onSelect={selectOption}
    />
  );
}
