import { useCallback } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { showToast } from "@/components/toast";
import type { WriteError, WriteOutcome } from "@/sync/pendingWrite";
import { CONFLICT_TITLE, toWriteError } from "@/sync/retryPolicy";
import { useWriteQueue } from "@/sync/usePendingWrites";
import type { PathWithMethod, Write, WriteMethod, WriteResult } from "@/sync/write";

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, "getValues" | "setError">;

export interface WriteOptions<Values extends FieldValues> {
  /** Receives the `fieldErrors` of a rejection. */
  form?: Form<Values>;
  successMessage?: string;
  /** Rejection codes that the caller presents itself. */
  handledCodes?: string[];
  /** Shows no toast when the write is queued, for changes such as marking a notice read. */
  isSilent?: boolean;
}

export type WriteFunction = <
  Method extends WriteMethod,
  Path extends PathWithMethod<Method>,
  Values extends FieldValues = FieldValues,
>(
  write: Write<Method, Path>,
  options?: WriteOptions<Values>,
) => Promise<WriteOutcome<WriteResult<Method, Path>>>;

/** Returns whether any of the errors belongs to a field of `form`. */
function setFieldErrors<Values extends FieldValues>(
  form: Form<Values>,
  error: WriteError,
): boolean {
  const entries = Object.entries(error.fieldErrors).filter(([name]) => name in form.getValues());
  for (const [name, message] of entries) {
    form.setError(name as FieldPath<Values>, { type: "server", message });
  }
  return entries.length > 0;
}

function presentOutcome<Values extends FieldValues>(
  outcome: WriteOutcome,
  { form, successMessage, handledCodes = [], isSilent = false }: WriteOptions<Values>,
): void {
  switch (outcome.status) {
    case "saved":
      if (successMessage) showToast(successMessage);
      break;
    case "queued":
      if (!isSilent) showToast("Saved on this phone. It will sync later.", "info");
      break;
    case "conflict":
      showToast(CONFLICT_TITLE, "error");
      break;
    case "rejected": {
      const { error } = outcome;
      if (error.code !== null && handledCodes.includes(error.code)) break;
      const isShownInForm = form !== undefined && setFieldErrors(form, error);
      if (!isShownInForm) showToast(error.title, "error");
    }
  }
}

/** Returns the function through which every record write goes. It never throws. */
export function useWrite(): WriteFunction {
  const queue = useWriteQueue();
  return useCallback<WriteFunction>(
    async (write, options = {}) => {
      const outcome = await queue
        .submit(write)
        .catch((error): WriteOutcome => ({ status: "rejected", error: toWriteError(error) }));
      presentOutcome(outcome, options);
      return outcome as WriteOutcome<never>;
    },
    [queue],
  );
}
