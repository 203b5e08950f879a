import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { ApiError, getErrorMessage, type ErrorCode } from "@/api/ApiError";

const OFFLINE_MESSAGE =
  "You're offline, or the server can't be reached. Check your connection and try again.";

/**
 * Shows a failed request in its form: under the field that `fieldByCode` or the server names, and
 * otherwise as `errors.root`.
 */
export function showFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldByCode: Partial<Record<ErrorCode, Path<Values>>> = {},
): void {
  if (!(error instanceof ApiError)) {
    form.setError("root", { message: getErrorMessage(error) });
    return;
  }

  const field = error.code && fieldByCode[error.code];
  const messagesByField = field ? { [field]: error.message } : error.fieldErrors;
  const entries = Object.entries(messagesByField).filter(([name]) => name in form.getValues());
  for (const [name, message] of entries) form.setError(name as Path<Values>, { message });

  if (entries.length === 0) {
    form.setError("root", { message: error.kind === "network" ? OFFLINE_MESSAGE : error.message });
  }
}
