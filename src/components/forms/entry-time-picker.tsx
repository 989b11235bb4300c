import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { getEarliestEntryDate } from '../../domain/entries/entry-time';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  type ZonedTimestamp,
} from '../../domain/time/zoned-timestamp';
import { useStores } from '../../stores/store-context';
import { ChipRow } from '../../ui/chip-row';
import { DateField, TimeField } from '../date-time-fields';

interface EntryTimePickerProps {
  occurredAt: ZonedTimestamp;
  onChange: (occurredAt: ZonedTimestamp) => void;
}

/** The platform's date and time pickers. Check the result with `validateEntryTime`. */
export const EntryTimePicker = observer(function EntryTimePicker({
  occurredAt,
  onChange,
}: EntryTimePickerProps): ReactNode {
  const { today, timeZone } = useStores().device;
  const date = getLocalDate(occurredAt);
  const time = getLocalTime(occurredAt);
  const earliestDate = getEarliestEntryDate(today);
  return (
    <ChipRow>
      <DateField
        label="Date"
        value={date}
        // A native picker clamps its value to its bounds, so they include an old entry's own date.
        minDate={date < earliestDate ? date : earliestDate}
        maxDate={date > today ? date : today}
        onChange={(selectedDate) => onChange(combineDateAndTime(selectedDate, time, timeZone))}
      />
      <TimeField
        label="Time"
        value={time}
        onChange={(selectedTime) => onChange(combineDateAndTime(date, selectedTime, timeZone))}
      />
    </ChipRow>
  );
});
