import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { DateField } from "@/components/form/DateField";
import { FormField, FormTextField } from "@/components/form/FormField";

import type { DateRangeValues } from "../model/dateRangeForm";

interface DateRangeFieldsProps {
  control: Control<DateRangeValues>;
  namePlaceholder: string;
}

export function DateRangeFields({ control, namePlaceholder }: DateRangeFieldsProps): ReactElement {
  const startsOn = useWatch({ control, name: "startsOn" });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" placeholder={namePlaceholder} />
      <FormField control={control} name="startsOn">
        {(field) => <DateField {...field} label="First day" />}
      </FormField>
      <FormField control={control} name="endsOn">
        {(field) => <DateField {...field} label="Last day" minimumDate={startsOn || undefined} />}
      </FormField>
    </>
  );
}
