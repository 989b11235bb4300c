import type { ReactNode } from 'react';

import {
  getLocalDate,
  getLocalTime,
  resolveWallClockMs,
  toZonedTimestamp,
} from '../../src/domain/time/zoned-timestamp';
import type { DateTimePickerProps } from '../../src/services/date-time-picker';
import { useControlFillColor } from '../../src/ui/surface-context';
import { useTheme } from '../../src/ui/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../src/ui/typography';

// A date input emits years such as 0002 and 0020 while "2027" is being typed.
const COMPLETE_VALUE_PATTERN = /^(\d\d:\d\d|[12]\d{3}-\d\d-\d\d)$/;

export function BrowserDateTimePicker({
  mode,
  label,
  valueMs,
  minMs,
  maxMs,
  timeZone,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const backgroundColor = useControlFillColor();
  const timestamp = toZonedTimestamp(valueMs, timeZone);
  const parts = { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };

  function formatBound(boundMs: number | undefined): string | undefined {
    return boundMs === undefined ? undefined : getLocalDate(toZonedTimestamp(boundMs, timeZone));
  }

  function handleChange(text: string): void {
    if (!COMPLETE_VALUE_PATTERN.test(text)) return;
    const date = mode === 'date' ? text : parts.date;
    const time = mode === 'time' ? text : parts.time;
    onChange(resolveWallClockMs(date, time, timeZone));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      className="date-time-input"
      value={parts[mode]}
      min={formatBound(minMs)}
      max={formatBound(maxMs)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        backgroundColor,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: TEXT_VARIANTS.control.fontSize,
      }}
    />
  );
}
