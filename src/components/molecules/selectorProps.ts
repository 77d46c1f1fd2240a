/** The props of a control that selects one of a few `options`. */
export interface SelectorProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}
