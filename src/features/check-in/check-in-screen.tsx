import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { CheckInForm } from './check-in-form';
import type { CheckInEntry } from '../../domain/check-in/check-in-entry';
import { ENTRY_KIND_LABELS } from '../../domain/entries/entry';
import { localDateSchema, type LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/screen/stack-screen';

interface SelectedDay {
  date: LocalDate;
  entry: CheckInEntry | undefined;
}

export function CheckInScreen(): ReactNode {
  const { device, checkIns } = useStores();
  const params = useLocalSearchParams();
  const readDay = (date: LocalDate): SelectedDay => ({ date, entry: checkIns.findCheckIn(date) });

  // A snapshot, so that neither midnight nor the save itself changes the open form.
  const [selectedDay, setSelectedDay] = useState(() => {
    const date = localDateSchema.safeParse(params.date ?? device.today).data;
    return date && checkIns.isDateEditable(date) ? readDay(date) : undefined;
  });
  const selectDate = (date: LocalDate): void => setSelectedDay(readDay(date));

  if (!selectedDay) {
    return (
      <StackScreen title={ENTRY_KIND_LABELS.dailyCheckIn} dismissType="close">
        <EmptyState
          icon={CalendarDays}
          title="This day can’t be filled in"
          message="You can check in for today and for the week before it."
          action={{ title: 'Check in for today', onPress: () => selectDate(device.today) }}
        />
      </StackScreen>
    );
  }
  // Days without a check-in share one key, so unsaved answers move with the date between them.
  return (
    <CheckInForm key={selectedDay.entry?.id ?? 'new'} {...selectedDay} onSelectDate={selectDate} />
  );
}
