import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { observer } from 'mobx-react-lite';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CalendarDayEntries } from './calendar-day-entries';
import { CalendarGrid } from './calendar-grid';
import { CalendarLegend } from './calendar-legend';
import { CalendarMonthHeader } from './calendar-month-header';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { DAYS_PER_WEEK } from '../../domain/time/duration';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { StackScreen } from '../../ui/screen/stack-screen';
import { ScrollTarget } from '../../ui/scroll-target';
import { MIN_TARGET_SIZE, spacing } from '../../ui/tokens';

const CARD_PADDING = 6;
const MIN_CARD_WIDTH = DAYS_PER_WEEK * MIN_TARGET_SIZE + 2 * CARD_PADDING;

// The window height, at 100% text, below which the month leaves no room for an entry.
const MIN_HEIGHT_FOR_ENTRIES = 780;

export const CalendarScreen = observer(function CalendarScreen(): ReactNode {
  const { today } = useStores().device;
  const { width, height, fontScale } = useWindowDimensions();
  const [{ selectedDate, isDayPressed }, setSelection] = useState({
    selectedDate: today,
    isDayPressed: false,
  });
  // The month is painted before the selected day's entries render.
  const listedDate = useDeferredValue<LocalDate | null>(selectedDate, null);
  const hasRoomForEntries = height / fontScale >= MIN_HEIGHT_FOR_ENTRIES;
  // On a narrow window the card extends into the screen margins, to keep each day a full target.
  const cardMargin = Math.min(0, (width - MIN_CARD_WIDTH) / 2 - spacing.lg);

  const showMonth = (date: LocalDate): void =>
    setSelection({ selectedDate: date, isDayPressed: false });
  const showDayEntries = useCallback(
    (date: LocalDate) => setSelection({ selectedDate: date, isDayPressed: true }),
    [],
  );

  return (
    <StackScreen
      title="Calendar"
      headerAction={
        selectedDate !== today && (
          <IconButton label="Go to today" icon={CalendarCheck} onPress={() => showMonth(today)} />
        )
      }
    >
      <CorruptDataBanner />
      <Card style={[styles.card, { marginHorizontal: cardMargin }]}>
        <CalendarMonthHeader selectedDate={selectedDate} onSelectDate={showMonth} />
        <CalendarGrid selectedDate={selectedDate} onSelectDate={showDayEntries} />
        <CalendarLegend />
      </Card>
      <ScrollTarget
        key={listedDate}
        isRevealedOnMount={isDayPressed && !hasRoomForEntries}
        style={styles.entries}
      >
        {listedDate !== null && <CalendarDayEntries date={listedDate} />}
      </ScrollTarget>
    </StackScreen>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingTop: spacing.md },
  entries: { gap: spacing.md },
});
