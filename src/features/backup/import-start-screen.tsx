import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ImportRecordRow } from './import-record-row';
import { IMPORT_APPEARANCE } from '../../components/backup-appearances';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

export const ImportStartScreen = observer(function ImportStartScreen(): ReactNode {
  const { imports } = useStores();
  const records = imports.records.value.toReversed();
  return (
    <StackScreen
      title="Import"
      footer={<Button title="Choose a CSV file" onPress={() => void imports.selectFile()} />}
    >
      <EmptyState
        {...IMPORT_APPEARANCE}
        title="Bring your history with you"
        message="Export a CSV file from your other app. You’ll see a preview first, and you can undo the import."
      />
      <ListCard>
        <InfoRow
          {...KIND_APPEARANCES.dailyCheckIn}
          title="Visible"
          subtitle="Symptoms, exertion, sleep and crashes"
        />
        <InfoRow
          {...KIND_APPEARANCES.symptom}
          title="Bearable"
          subtitle="Symptoms, mood and medications"
        />
        <InfoRow
          {...KIND_APPEARANCES.vitals}
          title="Blood pressure"
          subtitle="OMRON, Withings or a spreadsheet"
        />
      </ListCard>
      {records.length > 0 && (
        <>
          <SectionHeader title="Earlier imports" />
          <ListCard>
            {records.map((record) => (
              <ImportRecordRow key={record.importedAt} record={record} />
            ))}
          </ListCard>
        </>
      )}
    </StackScreen>
  );
});
