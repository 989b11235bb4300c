import type { ReactNode } from 'react';

import { FileSummaryCard } from './file-summary-card';
import { KindCountsCard } from './kind-counts-card';
import { listOmissions, OmittedDataSection } from './omitted-data-section';
import { ScaleConversion } from './scale-conversion';
import { IMPORT_APPEARANCE } from '../../components/backup-appearances';
import { formatEntryCount } from '../../domain/backup/entry-summary';
import type { ImportPreview } from '../../stores/backup/import-store';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

function AddedDataSections({
  preview: { file, plan, summary },
}: {
  preview: ImportPreview;
}): ReactNode {
  const addedLists = [
    { title: 'New in your symptom list', items: plan.addedSymptoms },
    { title: 'New in your medication list', items: plan.addedMedications },
  ].filter(({ items }) => items.length > 0);
  return (
    <>
      <SectionHeader title="What will be added" />
      <KindCountsCard summary={summary} />
      {addedLists.length > 0 && (
        <ListCard>
          {addedLists.map(({ title, items }) => (
            <InfoRow
              key={title}
              title={title}
              subtitle={items.map(({ name }) => name).join(', ')}
            />
          ))}
        </ListCard>
      )}
      {file.scales.length > 0 && (
        <>
          <SectionHeader title="How ratings are converted" />
          <ListCard>
            {file.scales.map((scale) => (
              <ScaleConversion key={scale.label} scale={scale} />
            ))}
          </ListCard>
        </>
      )}
      <Footnote text={file.conversionNote} />
    </>
  );
}

export function ImportPreviewScreen({ preview }: { preview: ImportPreview }): ReactNode {
  const { imports } = useStores();
  const { file, fileName, summary } = preview;
  const hasEntries = summary.entryCount > 0;
  const omissions = listOmissions(preview);
  const footer = hasEntries ? (
    <Button
      title={`Import ${formatEntryCount(summary.entryCount)}`}
      onPress={() => void imports.importFile(file)}
    />
  ) : (
    <Button title="Choose another file" onPress={() => void imports.selectFile()} />
  );
  return (
    <StackScreen title="Import" footer={footer}>
      <FileSummaryCard
        {...IMPORT_APPEARANCE}
        title={file.sourceName}
        fileName={fileName}
        summary={summary}
        emptyText="Nothing to add"
        noticeText={
          hasEntries && omissions.length > 0
            ? 'Part of the file is skipped. See why below.'
            : undefined
        }
      />
      {hasEntries && <AddedDataSections preview={preview} />}
      <OmittedDataSection omissions={omissions} />
    </StackScreen>
  );
}
