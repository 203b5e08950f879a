import type { ReactElement } from "react";
import { type Control, type FieldPath, useController } from "react-hook-form";

import { TimeField } from "@/components/form/TimeField";
import { Column, Row } from "@/components/Stack";

import { shiftEndTime, type TimeRange } from "../model/timeRange";

/** The `start` and `end` fields of a form. A new start moves the end along with it. */
export function TimeRangeFields<Values extends TimeRange>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const start = useController({ control, name: "start" as FieldPath<Values> });
  const end = useController({ control, name: "end" as FieldPath<Values> });
  const range: TimeRange = { start: start.field.value, end: end.field.value };
  return (
    <Row align="flex-start" gap="md">
      <Column flex>
        <TimeField
          label="Starts"
          value={range.start}
          error={start.fieldState.error?.message}
          onChange={(time) => {
            start.field.onChange(time);
            end.field.onChange(shiftEndTime(range, time));
          }}
        />
      </Column>
      <Column flex>
        <TimeField
          label="Ends"
          value={range.end}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </Column>
    </Row>
  );
}
