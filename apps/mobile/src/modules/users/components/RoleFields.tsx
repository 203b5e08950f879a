import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { FormField, FormTextField } from "@/components/form/FormField";
import { MultiSelectField } from "@/components/form/MultiSelectField";
import type { PickerOption, PickerSource } from "@/components/form/pickerOptions";
import { SelectField } from "@/components/form/SelectField";
import { useCourseOptions } from "@/modules/courses/hooks/useCourseOptions";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";
import { useRouteOptions } from "@/modules/transport/hooks/useRouteOptions";

import type { LabelsById, UserFormValues } from "../model/userForm";

interface RoleFieldsProps {
  control: Control<UserFormValues>;
  labels: LabelsById;
  /** Receives the options among which a choice was made. */
  onChoose(options: readonly PickerOption[]): void;
}

interface PickerBinding extends PickerSource {
  selectedOptions: PickerOption[];
  onChange(value: unknown): void;
}

function bindPicker(
  { labels, onChoose }: RoleFieldsProps,
  source: PickerSource,
  onChange: (value: unknown) => void,
): PickerBinding {
  return {
    ...source,
    selectedOptions: Object.entries(labels).map(([value, label]) => ({ value, label })),
    onChange(value) {
      onChoose(source.options);
      onChange(value);
    },
  };
}

export function StudentFields(props: RoleFieldsProps): ReactElement {
  const { control } = props;
  const sections = useSectionOptions();
  const additionalSections = useSectionOptions();
  const routes = useRouteOptions();
  return (
    <>
      <FormTextField
        control={control}
        name="rollNumber"
        label="Roll number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField control={control} name="sectionId">
        {(field) => (
          <SelectField
            {...field}
            {...bindPicker(props, sections, field.onChange)}
            label="Section"
            placeholder="No section"
            clearable
          />
        )}
      </FormField>
      <FormField control={control} name="additionalSectionIds">
        {(field) => (
          <MultiSelectField
            {...field}
            {...bindPicker(props, additionalSections, field.onChange)}
            label="Electives and lab batches"
            placeholder="None"
          />
        )}
      </FormField>
      <FormField control={control} name="routeId">
        {(field) => (
          <SelectField
            {...field}
            {...bindPicker(props, routes, field.onChange)}
            label="Bus route"
            placeholder="No route"
            clearable
          />
        )}
      </FormField>
    </>
  );
}

export function FacultyFields(props: RoleFieldsProps): ReactElement {
  const courses = useCourseOptions();
  return (
    <FormField control={props.control} name="courseIds">
      {(field) => (
        <MultiSelectField
          {...field}
          {...bindPicker(props, courses, field.onChange)}
          label="Courses"
          placeholder="None"
          hint="They can mark attendance, post content and grade in these."
        />
      )}
    </FormField>
  );
}
