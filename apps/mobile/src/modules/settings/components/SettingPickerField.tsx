import { useState, type ReactElement } from "react";

import type { FieldProps } from "@/components/form/FieldFrame";
import { filterOptions } from "@/components/form/pickerOptions";
import { SelectField } from "@/components/form/SelectField";

import type { OptionsQuery } from "../hooks/settingsQueries";

interface SettingPickerFieldProps extends FieldProps {
  query: OptionsQuery;
  value: string | null;
  onChange(value: string | null): void;
  placeholder?: string;
  emptyMessage?: string;
  clearable?: boolean;
}

/** A picker over a complete list from the server, with that list's loading and error states. */
export function SettingPickerField({ query, ...field }: SettingPickerFieldProps): ReactElement {
  const [search, setSearch] = useState("");
  const options = query.data ?? [];
  const { value } = field;
  const label = options.find((option) => option.value === value)?.label;
  return (
    <SelectField
      {...field}
      options={filterOptions(options, search)}
      remote={{ query, onSearchChange: setSearch }}
      selectedOptions={value ? [{ value, label: label ?? value }] : []}
    />
  );
}
