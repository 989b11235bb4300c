import type { ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { formatEntryCount, type EntrySummary } from '../../domain/backup/entry-summary';
import { ENTRY_KIND_LABELS } from '../../domain/entries/entry';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';

export function KindCountsCard({ summary }: { summary: EntrySummary }): ReactNode {
  if (summary.entryCount === 0) return null;
  return (
    <ListCard>
      {summary.kindCounts.map(({ kind, entryCount }) => (
        <InfoRow
          key={kind}
          {...KIND_APPEARANCES[kind]}
          title={ENTRY_KIND_LABELS[kind]}
          valueText={formatEntryCount(entryCount)}
        />
      ))}
    </ListCard>
  );
}
