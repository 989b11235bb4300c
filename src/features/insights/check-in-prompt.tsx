import type { ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useEntryNavigation } from '../../components/use-entry-navigation';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';

export function CheckInPrompt(): ReactNode {
  const { openNewEntry } = useEntryNavigation();
  return (
    <ListCard>
      <ListRow
        {...KIND_APPEARANCES.dailyCheckIn}
        title="Open the daily check-in"
        subtitle="A symptom counts only on days you rate it. A check-in adds the days without it."
        onPress={() => openNewEntry('dailyCheckIn')}
      />
    </ListCard>
  );
}
