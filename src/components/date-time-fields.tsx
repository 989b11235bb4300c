import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatDate, formatTime } from '../domain/locale/format-date';
import type { LocalDate } from '../domain/time/local-date';
import {
  getLocalDate,
  getLocalTime,
  resolveWallClockMs,
  toZonedTimestamp,
  type LocalTime,
} from '../domain/time/zoned-timestamp';
import { useStores } from '../stores/store-context';

// A time picker needs a date. No time zone has a DST transition on this one.
const TIME_PICKER_DATE = '2024-01-17';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export const DateField = observer(function DateField({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DateFieldProps): ReactNode {
  const { services, device } = useStores();
  const { timeZone, locale } = device;
  return (
    <services.DateTimePicker
      mode="date"
      label={label}
      valueText={formatDate(value, 'monthDayYear', locale)}
      valueMs={resolveWallClockMs(value, '12:00', timeZone)}
      minMs={minDate === undefined ? undefined : resolveWallClockMs(minDate, '00:00', timeZone)}
      maxMs={maxDate === undefined ? undefined : resolveWallClockMs(maxDate, '23:59', timeZone)}
      timeZone={timeZone}
      is24HourClock={locale.is24HourClock}
      onChange={(valueMs) => onChange(getLocalDate(toZonedTimestamp(valueMs, timeZone)))}
    />
  );
});

interface TimeFieldProps {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export const TimeField = observer(function TimeField({
  label,
  value,
  onChange,
}: TimeFieldProps): ReactNode {
  const { services, device } = useStores();
  const { timeZone, locale } = device;
  return (
    <services.DateTimePicker
      mode="time"
      label={label}
      valueText={formatTime(value, locale)}
      valueMs={resolveWallClockMs(TIME_PICKER_DATE, value, timeZone)}
      timeZone={timeZone}
      is24HourClock={locale.is24HourClock}
      onChange={(valueMs) => onChange(getLocalTime(toZonedTimestamp(valueMs, timeZone)))}
    />
  );
});
