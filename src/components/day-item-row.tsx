import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactNode } from 'react';

import { HEALTH_APPEARANCE } from './entry-appearance';
import { EntryCard } from './entry-card';
import type { DayItem } from '../domain/entries/day-items';
import type { Entry } from '../domain/entries/entry';
import { Divider } from '../ui/divider';
import { ListRow } from '../ui/list-row';

function HealthEntryGroup({ entries }: { entries: readonly Entry[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        {...HEALTH_APPEARANCE}
        title={entries[0]?.sourceName ?? 'Health data'}
        subtitle={`${entries.length} entries`}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => (
          <Fragment key={entry.id}>
            <Divider />
            <EntryCard entry={entry} />
          </Fragment>
        ))}
    </>
  );
}

export function DayItemRow({ item }: { item: DayItem }): ReactNode {
  if (item.type === 'entry') return <EntryCard entry={item.entry} />;
  // The key resets the expansion state when a virtualized list recycles this row.
  return <HealthEntryGroup key={item.key} entries={item.entries} />;
}
