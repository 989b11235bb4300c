import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateField } from './date-time-fields';
import type { DateRange } from '../domain/time/local-date';
import { useStores } from '../stores/store-context';
import { Divider } from '../ui/divider';
import { InfoRow } from '../ui/list-row';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one bound past the other moves both, so the range is always ordered. */
export const DateRangeFields = observer(function DateRangeFields({
  range,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { today } = useStores().device;
  const { startDate, endDate } = range;
  return (
    <View>
      <InfoRow
        title="From"
        accessory={
          <DateField
            label="From"
            value={startDate}
            maxDate={today}
            onChange={(date) =>
              onChange({ startDate: date, endDate: date > endDate ? date : endDate })
            }
          />
        }
      />
      <Divider />
      <InfoRow
        title="To"
        accessory={
          <DateField
            label="To"
            value={endDate}
            maxDate={today}
            onChange={(date) =>
              onChange({ startDate: date < startDate ? date : startDate, endDate: date })
            }
          />
        }
      />
    </View>
  );
});
