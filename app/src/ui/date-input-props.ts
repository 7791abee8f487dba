export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; empty when unset. */
  value: string;
  onChange: (value: string) => void;
  hasError: boolean;
}
