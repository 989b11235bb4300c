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
        subtitle="It records symptom-free days too, so there’s more to compare."
        onPress={() => openNewEntry('dailyCheckIn')}
      />
    </ListCard>
  );
}
