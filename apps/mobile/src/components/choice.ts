export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of a few options. */
export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
