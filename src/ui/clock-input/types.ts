export interface ClockInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty when not set, and in a browser perhaps `HALF_TYPED`. */
  value: string;
  onChange: (value: string) => void;
}
