export interface ChoiceOption<Value> {
  label: string;
  value: Value;
}

/** The props of a control that selects one of several options. */
export interface ChoiceProps<Value> {
  /** The accessible name of the control. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
