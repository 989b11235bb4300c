import type { ReactNode } from 'react';

import { formatEntryCount } from '../../domain/backup/entry-summary';
import { groupSkippedRows } from '../../domain/import/skipped-rows';
import { formatCount } from '../../domain/locale/format-number';
import type { ImportPreview } from '../../stores/backup/import-store';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';

interface Omission {
  title: string;
  subtitle?: string;
  valueText?: string;
}

/** Accounts for everything in the file that the import does not add. */
export function listOmissions({ file, plan: { omittedCounts } }: ImportPreview): Omission[] {
  const entryOmissions = [
    { title: 'Already in your journal', entryCount: omittedCounts.alreadyImported },
    {
      title: 'That day already has a check-in',
      subtitle: 'The one in your journal stays as it is.',
      entryCount: omittedCounts.existingCheckIn,
    },
    { title: 'Dated in the future', entryCount: omittedCounts.future },
  ]
    .filter(({ entryCount }) => entryCount > 0)
    .map(({ entryCount, ...texts }) => ({ ...texts, valueText: formatEntryCount(entryCount) }));
  const rowOmissions = groupSkippedRows(file.skippedRows).map((group) => ({
    title: group.reason,
    subtitle: `${group.cellTextSummary}\n${group.rowNumberSummary}`.trim(),
    valueText: formatCount(group.rowCount, 'row'),
  }));
  const columnOmission = {
    title: 'Columns that aren’t used',
    subtitle: file.ignoredColumns.join(', '),
  };
  return [...entryOmissions, ...rowOmissions, ...(columnOmission.subtitle ? [columnOmission] : [])];
}

export function OmittedDataSection({ omissions }: { omissions: readonly Omission[] }): ReactNode {
  if (omissions.length === 0) return null;
  return (
    <>
      <SectionHeader title="What is skipped" />
      <ListCard>
        {omissions.map((omission) => (
          <InfoRow key={omission.title} {...omission} />
        ))}
      </ListCard>
    </>
  );
}
