/** The entries of `values` that differ from `initialValues`: the body of a PATCH request. */
export function getChangedValues<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
