import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormSubscribe } from "react-hook-form";

/** Calls `onEdit` with all of a form's values each time the user changes one. */
export function useOnEdit<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  onEdit: (values: Values) => void,
): void {
  const handleEdit = useEffectEvent(onEdit);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === "change") handleEdit(values);
        },
      }),
    [subscribe],
  );
}
