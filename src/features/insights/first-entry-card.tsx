import type { ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useEntryNavigation } from '../../components/use-entry-navigation';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';

export function FirstEntryCard(): ReactNode {
  const { openNewEntry } = useEntryNavigation();
  return (
    <ListCard>
      <ListRow
        {...KIND_APPEARANCES.dailyCheckIn}
        title="Open today’s check-in"
        subtitle="Your week appears here the day after you first log a symptom, fluid or salt."
        onPress={() => openNewEntry('dailyCheckIn')}
      />
    </ListCard>
  );
}
