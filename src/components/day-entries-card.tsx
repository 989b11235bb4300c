import { memo, type ReactNode } from 'react';

import { DayItemRow } from './day-item-row';
import { buildDayItems } from '../domain/entries/day-items';
import type { Entry } from '../domain/entries/entry';
import { ListCard } from '../ui/list-card';

export const DayEntriesCard = memo(function DayEntriesCard({
  entries,
}: {
  entries: readonly Entry[];
}): ReactNode {
  return (
    <ListCard>
      {buildDayItems(entries).map((item) => (
        <DayItemRow key={item.key} item={item} />
      ))}
    </ListCard>
  );
});
