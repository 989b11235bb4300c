import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { DayEntriesCard } from '../../components/day-entries-card';
import { formatCount } from '../../domain/locale/format-number';
import { useStores } from '../../stores/store-context';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeader } from '../../ui/section-header';

export const TodayEntries = observer(function TodayEntries(): ReactNode {
  const { device, journal } = useStores();
  const entries = journal.getEntries(device.today);
  if (entries.length === 0) {
    return (
      <EmptyState
        title="Nothing logged today"
        message={'Start with whatever you have energy for.\nOne entry is enough.'}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="Logged today"
        caption={formatCount(entries.length, 'entry', 'entries')}
      />
      <DayEntriesCard entries={entries} />
    </>
  );
});
