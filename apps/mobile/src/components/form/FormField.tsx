import type { ReactElement } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface BindingProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  error: string | undefined;
  ref: RefCallBack;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends BindingProps<Values, Name, Output> {
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactElement;
}

/** Binds a field of this directory to react-hook-form: `{(field) => <DateField {...field} label="Due" />}`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return children({ value, onChange, onBlur, ref, error: fieldState.error?.message });
}

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: BindingProps<Values, Name, Output> & Omit<TextFieldProps, "value" | "onChange">): ReactElement {
  return (
    <FormField control={control} name={name}>
      {(field) => <TextField {...field} {...props} />}
    </FormField>
  );
}
