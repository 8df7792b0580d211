export type WhenPickerProps = {
  label: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`; empty for none. */
  value: string;
  onChange(value: string): void;
};
