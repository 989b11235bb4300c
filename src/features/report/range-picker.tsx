import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { DateRangeFields } from '../../components/date-range-fields';
import { MAX_REPORT_DAY_COUNT, REPORT_RANGE_OPTIONS } from '../../domain/report/report-range';
import { createTrailingRange } from '../../domain/time/local-date';
import type { ReportStore } from '../../stores/report-store';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/fields/field-error';
import { ListCard } from '../../ui/list-card';
import { SegmentedControl } from '../../ui/segmented-control';

export const RangePicker = observer(function RangePicker({
  store,
}: {
  store: ReportStore;
}): ReactNode {
  const { range, rangeOption, rangeError } = store;
  return (
    <>
      <SegmentedControl
        label="Report dates"
        options={REPORT_RANGE_OPTIONS}
        getTitle={(option) => (option === 'custom' ? 'Custom' : `${option} days`)}
        value={rangeOption}
        onSelect={(option) => store.selectRangeOption(option)}
      />
      {rangeOption === 'custom' && (
        <ListCard>
          <DateRangeFields range={range} onChange={(newRange) => store.setCustomRange(newRange)} />
        </ListCard>
      )}
      <FieldError error={rangeError} />
      {rangeError !== undefined && (
        <Button
          title={`Shorten to ${MAX_REPORT_DAY_COUNT} days`}
          variant="tinted"
          size="medium"
          onPress={() =>
            store.setCustomRange(createTrailingRange(range.endDate, MAX_REPORT_DAY_COUNT))
          }
        />
      )}
    </>
  );
});
