import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarSelectionProps } from './calendar-grid';
import { getMonthStart, isSameMonth } from '../../domain/calendar/calendar-month';
import { formatDate } from '../../domain/locale/format-date';
import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export const CalendarMonthHeader = observer(function CalendarMonthHeader({
  selectedDate,
  onSelectDate,
}: CalendarSelectionProps): ReactNode {
  const { device, journal } = useStores();
  const { today, locale } = device;
  const nextMonthStart = getMonthStart(selectedDate, 1);
  const latestEntryDate = journal.listDates()[0] ?? today;
  const isLastMonth = nextMonthStart > today && nextMonthStart > latestEntryDate;

  function changeMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelectDate(isSameMonth(monthStart, today) ? today : monthStart);
    announceMessage(formatDate(monthStart, 'monthYear', locale));
  }

  return (
    <View style={styles.header}>
      <IconButton label="Previous month" icon={ChevronLeft} onPress={() => changeMonth(-1)} />
      <Text role="heading" variant="section" isCentered style={styles.title}>
        {formatDate(selectedDate, 'monthYear', locale)}
      </Text>
      <IconButton
        label="Next month"
        icon={ChevronRight}
        isDisabled={isLastMonth}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.sm },
});
