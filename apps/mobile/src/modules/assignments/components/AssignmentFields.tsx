import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Callout } from "@/components/Callout";
import { DateField } from "@/components/form/DateField";
import { FormField, FormTextField } from "@/components/form/FormField";
import { TimeField } from "@/components/form/TimeField";
import { Column, Row } from "@/components/Stack";
import { useNow } from "@/time/hooks";
import { toEndOfMinuteInstant } from "@/time/zone";

import type { AssignmentValues } from "../model/assignmentForm";
import { isPastDue } from "../model/status";

export function AssignmentFields({
  control,
}: {
  control: Control<AssignmentValues>;
}): ReactElement {
  const now = useNow();
  const [date, time] = useWatch({ control, name: ["dueDate", "dueTime"] });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField control={control} name="instructions" label="Instructions" multiline />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormField control={control} name="dueDate">
            {(field) => <DateField {...field} label="Due date" />}
          </FormField>
        </Column>
        <Column flex>
          <FormField control={control} name="dueTime">
            {(field) => <TimeField {...field} label="Due time" />}
          </FormField>
        </Column>
      </Row>
      {isPastDue(toEndOfMinuteInstant({ date, time }, now.timeZone), now.instant) && (
        <Callout tone="warning" message="This time has passed, so new work will be marked Late." />
      )}
      <FormTextField
        control={control}
        name="maxMarks"
        label="Maximum marks"
        keyboardType="number-pad"
      />
    </>
  );
}
