import type { ReactElement } from "react";

import type { Term } from "@/api/schema";
import type { FieldProps } from "@/components/form/FieldFrame";
import { SelectField } from "@/components/form/SelectField";

import { useTerms } from "../hooks/termQueries";
import { formatTermDates } from "../model/termLabels";

interface TermPickerFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (termId: string | null) => void;
  /** Limits the terms on offer. */
  includeTerm?: (term: Term) => boolean;
  placeholder?: string;
  clearable?: boolean;
}

export function TermPickerField({
  includeTerm = () => true,
  ...field
}: TermPickerFieldProps): ReactElement {
  const { terms } = useTerms();
  const options = (terms ?? [])
    .filter((term) => !term.isDeleted && includeTerm(term))
    .map((term) => ({ value: term.id, label: term.name, description: formatTermDates(term) }));
  const emptyMessage = terms ? "No terms to choose from" : "Terms haven't loaded yet";
  return (
    <SelectField
      placeholder="Choose a term"
      {...field}
      options={options}
      emptyMessage={emptyMessage}
    />
  );
}
