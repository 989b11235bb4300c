export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `valueMs` formatted for display, for platforms whose picker is a dialog behind a button. */
  valueText: string;
  valueMs: number;
  minMs?: number;
  maxMs?: number;
  timeZone: string;
  is24HourClock: boolean;
  onChange: (valueMs: number) => void;
}
