import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { DayEntriesCard } from '../../components/day-entries-card';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { formatRelativeDate } from '../../domain/locale/format-date';
import { formatCount } from '../../domain/locale/format-number';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

export const CalendarDayEntries = observer(function CalendarDayEntries({
  date,
}: {
  date: LocalDate;
}): ReactNode {
  const router = useRouter();
  const { device, journal, checkIns } = useStores();
  const entries = journal.getEntries(date);
  const hasEntries = entries.length > 0;
  const isCheckInOffered = checkIns.isDateEditable(date) && !checkIns.findCheckIn(date);
  return (
    <>
      <SectionHeader
        title={formatRelativeDate(date, device.today, device.locale)}
        caption={hasEntries ? formatCount(entries.length, 'entry', 'entries') : undefined}
      />
      {hasEntries ? (
        <DayEntriesCard entries={entries} />
      ) : (
        <Card>
          <Text color="textSecondary" isCentered>
            Nothing logged on this day
          </Text>
        </Card>
      )}
      {isCheckInOffered && (
        <Button
          title="Check in for this day"
          {...KIND_APPEARANCES.dailyCheckIn}
          variant="tinted"
          onPress={() => router.navigate({ pathname: '/check-in', params: { date } })}
        />
      )}
    </>
  );
});
