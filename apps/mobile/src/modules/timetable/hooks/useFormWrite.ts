import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useWrite } from "@/sync/useWrite";
import type { PathWithMethod, Write, WriteMethod } from "@/sync/write";

/** An overlap or a closed edit window concerns the whole form, so it is not shown under one field. */
const FORM_ERROR_CODES = ["slot_overlap", "edit_window_closed"];

type FormWrite = <Method extends WriteMethod, Path extends PathWithMethod<Method>>(
  description: Write<Method, Path>,
  successMessage: string,
) => Promise<"saved" | "queued" | "rejected" | "conflict">;

/** Returns a write function that reports rejections in `form`, some as its `errors.root`. */
export function useFormWrite<Values extends FieldValues>(form: UseFormReturn<Values>): FormWrite {
  const write = useWrite();
  return async (description, successMessage) => {
    const outcome = await write(description, {
      form,
      successMessage,
      handledCodes: FORM_ERROR_CODES,
    });
    if (outcome.status === "rejected" && FORM_ERROR_CODES.includes(outcome.error.code ?? "")) {
      form.setError("root", { message: outcome.error.title });
    }
    return outcome.status;
  };
}
