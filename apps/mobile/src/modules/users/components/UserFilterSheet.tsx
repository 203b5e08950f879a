import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ChoiceField } from "@/components/form/ChoiceField";
import { SelectField } from "@/components/form/SelectField";
import { Sheet } from "@/components/Sheet";
import { SectionPickerField } from "@/modules/sections/components/SectionPickerField";
import { useRouteOptions } from "@/modules/transport/hooks/useRouteOptions";

import {
  countFilters,
  EMPTY_SELECTION,
  STATUS_LABELS,
  type FilterSelection,
} from "../model/userFilter";

const STATUS_OPTIONS = (["any", "active", "invited", "disabled"] as const).map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

interface UserFilterSheetProps {
  selection: FilterSelection;
  onChange(selection: FilterSelection): void;
  onClose(): void;
}

export function UserFilterSheet({
  selection,
  onChange,
  onClose,
}: UserFilterSheetProps): ReactElement {
  const routes = useRouteOptions();
  return (
    <Sheet
      visible
      onClose={onClose}
      title="Filters"
      footer={
        <>
          <Button label="Show users" onPress={onClose} />
          <Button
            label="Reset"
            variant="ghost"
            disabled={countFilters(selection) === 0}
            onPress={() => onChange(EMPTY_SELECTION)}
          />
        </>
      }
    >
      <ChoiceField
        label="Account"
        options={STATUS_OPTIONS}
        value={selection.status}
        onChange={(status) => onChange({ ...selection, status })}
      />
      <SectionPickerField
        label="Section"
        placeholder="Any section"
        clearable
        value={selection.sectionId}
        onChange={(sectionId) => onChange({ ...selection, sectionId })}
      />
      <SelectField
        {...routes}
        label="Bus route"
        placeholder="Any route"
        clearable
        value={selection.routeId}
        onChange={(routeId) => onChange({ ...selection, routeId })}
      />
    </Sheet>
  );
}
