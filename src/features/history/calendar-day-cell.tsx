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
import { MIN_TARGET_SIZE, radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const MARKER_SIZE = 12;
const RING_WIDTH = 2;
const RING_GAP = 1;
const TILE_BORDER_WIDTH = 1;
const TILE_PADDING_TOP = 1;

/** Has no outline, so that it does not look like a day that the user left unlogged. */
function FutureDayCell({ date }: { date: LocalDate }): ReactNode {
  return (
    <View aria-hidden style={styles.futureDay}>
      <Text variant="compact" color="textSecondary" isCentered>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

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
  const entries = journal.getEntries(date);
  // A date after today can have entries if the device moved to an earlier time zone.
  if (date > device.today && entries.length === 0) return <FutureDayCell date={date} />;

  const day = summarizeCalendarDay(entries);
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
    paddingTop: TILE_PADDING_TOP,
    paddingBottom: 3,
    borderWidth: TILE_BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.field - RING_WIDTH - RING_GAP,
  },
  futureDay: {
    minHeight: MIN_TARGET_SIZE,
    paddingTop: RING_WIDTH + RING_GAP + TILE_BORDER_WIDTH + TILE_PADDING_TOP,
  },
  todayNumber: { textDecorationLine: 'underline' },
  markers: { flexDirection: 'row', minHeight: MARKER_SIZE },
});
