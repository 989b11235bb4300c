import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayColors } from './calendar-day-colors';
import { DAY_MARKER_APPEARANCES } from '../../components/day-marker-appearances';
import { formatCalendarDay, summarizeCalendarDay } from '../../domain/calendar/calendar-day';
import { getDayOfMonth } from '../../domain/calendar/calendar-month';
import { formatDate } from '../../domain/locale/format-date';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { Icon } from '../../ui/icon';
import { useSelectionHandler } from '../../ui/selection-feedback';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const MARKER_SIZE = 12;
const RING_WIDTH = 2;
const RING_GAP = 1;

interface CalendarDayCellProps {
  date: LocalDate;
  isSelected: boolean;
  onSelectDate: (date: LocalDate) => void;
}

export const CalendarDayCell = observer(function CalendarDayCell({
  date,
  isSelected,
  onSelectDate,
}: CalendarDayCellProps): ReactNode {
  const { device, journal } = useStores();
  const { colors } = useTheme();
  const selectDate = useSelectionHandler(() => onSelectDate(date));
  const day = summarizeCalendarDay(journal.getEntries(date));
  const { tileStyle, contentColor } = getDayColors(day, colors);
  const isToday = date === device.today;
  const dayName = isToday ? 'Today' : formatDate(date, 'longWeekday', device.locale);
  return (
    <Touchable
      role="radio"
      label={`${getDayOfMonth(date)}, ${dayName}, ${formatCalendarDay(day)}`}
      aria-checked={isSelected}
      onPress={selectDate}
      style={[styles.ring, { borderColor: isSelected ? colors.accent : 'transparent' }]}
    >
      <View style={[styles.tile, tileStyle]}>
        <Text
          variant="compact"
          weight={isToday ? 'bold' : 'regular'}
          color={contentColor}
          style={isToday && styles.todayNumber}
        >
          {getDayOfMonth(date)}
        </Text>
        {day.isLogged && (
          <Text variant="navigationTitle" weight="bold" color={contentColor}>
            {day.worstSeverity ?? '–'}
          </Text>
        )}
        <View style={styles.markers}>
          {day.markers.map((marker) => (
            <Icon
              key={marker}
              icon={DAY_MARKER_APPEARANCES[marker].icon}
              color={contentColor}
              size={MARKER_SIZE}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  ring: { flexGrow: 1, padding: RING_GAP, borderWidth: RING_WIDTH, borderRadius: radius.field },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    paddingTop: 1,
    paddingBottom: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.field - RING_WIDTH - RING_GAP,
  },
  todayNumber: { textDecorationLine: 'underline' },
  markers: { flexDirection: 'row', minHeight: MARKER_SIZE },
});
