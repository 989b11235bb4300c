import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarDayCell } from './calendar-day-cell';
import { isSameMonth, listMonthWeeks, listWeekDates } from '../../domain/calendar/calendar-month';
import { formatDate } from '../../domain/locale/format-date';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export interface CalendarSelectionProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Shows the month that contains `selectedDate`. */
export const CalendarGrid = observer(function CalendarGrid({
  selectedDate,
  onSelectDate,
}: CalendarSelectionProps): ReactNode {
  const { locale } = useStores().device;
  return (
    <View role="radiogroup" aria-label={formatDate(selectedDate, 'monthYear', locale)}>
      <View aria-hidden style={[styles.week, styles.weekdayNames]}>
        {listWeekDates(selectedDate, locale.firstWeekday).map((date, columnIndex) => (
          <Text
            key={columnIndex}
            variant="compact"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            style={styles.column}
          >
            {formatDate(date, 'shortWeekday', locale)}
          </Text>
        ))}
      </View>
      {listMonthWeeks(selectedDate, locale.firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {isSameMonth(date, selectedDate) && (
                <CalendarDayCell
                  date={date}
                  isSelected={date === selectedDate}
                  onSelectDate={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdayNames: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
