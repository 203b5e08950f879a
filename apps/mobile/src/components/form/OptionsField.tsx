import { type ReactElement, useState } from "react";

import type { FieldProps } from "./FieldFrame";
import { describeSelection, type PickerOption, type PickerSource } from "./pickerOptions";
import { PickerSheet } from "./PickerSheet";
import { PickerTrigger } from "./PickerTrigger";

export interface OptionsFieldProps extends FieldProps, PickerSource {
  placeholder?: string;
  /** The labels of initial values that `options` may not contain. */
  selectedOptions?: readonly PickerOption[];
}

interface SelectionProps {
  values: readonly string[];
  multiple?: boolean;
  onSelect: (value: string) => void;
  onClear?: () => void;
}

/** The trigger and the sheet that `SelectField` and `MultiSelectField` share. */
export function OptionsField({
  label,
  error,
  hint,
  disabled,
  options,
  remote,
  emptyMessage,
  placeholder = "Choose",
  selectedOptions = [],
  values,
  multiple,
  onSelect,
  onClear,
}: OptionsFieldProps & SelectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // A remote search replaces `options`, so the labels of chosen options are kept here.
  const [chosenOptions, setChosenOptions] = useState<readonly PickerOption[]>([]);

  // Selected options outside the loaded pages are listed first, so that they can be deselected.
  const [hasSearch, setHasSearch] = useState(false);
  const knownOptions = [...options, ...chosenOptions, ...selectedOptions];
  const unlistedOptions = values
    .filter((value) => !hasSearch && !options.some((option) => option.value === value))
    .flatMap((value) => knownOptions.find((option) => option.value === value) ?? []);

  return (
    <>
      <PickerTrigger
        {...{ label, error, hint, disabled, placeholder, onClear }}
        text={describeSelection(values, knownOptions)}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[...unlistedOptions, ...options]}
        remote={
          remote && {
            query: remote.query,
            onSearchChange: (search) => {
              setHasSearch(search !== "");
              remote.onSearchChange(search);
            },
          }
        }
        emptyMessage={emptyMessage}
        multiple={multiple}
        selectedValues={values}
        onSelect={(option) => {
          setChosenOptions([option, ...chosenOptions]);
          onSelect(option.value);
        }}
      />
    </>
  );
}
