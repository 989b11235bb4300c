import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterDropdown, FilterOption } from './filter-dropdown';
import { DateRangeFields } from '../../components/date-range-fields';
import { formatDateRange } from '../../domain/locale/format-date';
import { createTrailingRange, type DateRange } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { useSheet } from '../../ui/sheet/sheet-context';

const PRESET_DAY_COUNTS = [7, 30, 90];
const DEFAULT_CUSTOM_DAY_COUNT = 14;

function CustomRangeForm({ initialRange }: { initialRange: DateRange }): ReactNode {
  const { history } = useStores();
  const { closeSheet } = useSheet();
  const [dateRange, setDateRange] = useState(initialRange);

  function applyRange(): void {
    history.updateFilter({ dateRange });
    closeSheet();
  }

  return (
    <>
      <DateRangeFields range={dateRange} onChange={setDateRange} />
      <Button title="Show these dates" onPress={applyRange} />
    </>
  );
}

export const DateFilter = observer(function DateFilter(): ReactNode {
  const { device, history } = useStores();
  const { dateRange } = history.filter;
  return (
    <FilterDropdown
      sheetTitle="Filter by date"
      defaultTitle="Any date"
      selectedTitle={dateRange && formatDateRange(dateRange, device.today, device.locale)}
    >
      <ChipRow>
        <View style={styles.presetCell}>
          <FilterOption
            title="Any date"
            isSelected={!dateRange}
            onSelect={() => history.updateFilter({ dateRange: undefined })}
          />
        </View>
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const presetRange = createTrailingRange(device.today, dayCount);
          return (
            <View key={dayCount} style={styles.presetCell}>
              <FilterOption
                title={`Last ${dayCount} days`}
                isSelected={compareStructural(presetRange, dateRange)}
                onSelect={() => history.updateFilter({ dateRange: presetRange })}
              />
            </View>
          );
        })}
      </ChipRow>
      <CustomRangeForm
        initialRange={dateRange ?? createTrailingRange(device.today, DEFAULT_CUSTOM_DAY_COUNT)}
      />
    </FilterDropdown>
  );
});

const styles = StyleSheet.create({
  // `minWidth` limits a row to two cells.
  presetCell: { flexGrow: 1, minWidth: '45%' },
});
