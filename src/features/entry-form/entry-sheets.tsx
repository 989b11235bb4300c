import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EpisodeForm } from './episode-form';
import { ExerciseForm } from './exercise-form';
import { ImportedEntryForm } from './imported-entry-form';
import { IntakeForm } from './intake-form';
import { MedicationForm } from './medication-form';
import { MoodForm } from './mood-form';
import { NoteForm } from './note-form';
import { SymptomForm } from './symptom-form';
import { VitalsForm } from './vitals-form';
import { hasReadOnlyMeasurements } from '../../domain/entries/entry';
import type { EntrySheetRequest } from '../../stores/entry-sheet-store';
import { useStores } from '../../stores/store-context';
import { Sheet } from '../../ui/sheet/sheet';

function EntryForm({
  kind,
  entry,
  medicationId,
  symptomId,
  isWearableReading,
}: EntrySheetRequest): ReactNode {
  if (entry && hasReadOnlyMeasurements(entry)) return <ImportedEntryForm entry={entry} />;
  switch (kind) {
    case 'symptom':
      return (
        <SymptomForm
          entry={entry?.kind === kind ? entry : undefined}
          initialSymptomId={symptomId}
        />
      );
    case 'vitals':
      return (
        <VitalsForm
          isWearableReading={isWearableReading}
          entry={entry?.kind === kind ? entry : undefined}
        />
      );
    case 'medication':
      return (
        <MedicationForm
          entry={entry?.kind === kind ? entry : undefined}
          initialMedicationId={medicationId}
        />
      );
    case 'intake':
      return <IntakeForm entry={entry?.kind === kind ? entry : undefined} />;
    case 'exercise':
      return <ExerciseForm entry={entry?.kind === kind ? entry : undefined} />;
    case 'mood':
      return <MoodForm entry={entry?.kind === kind ? entry : undefined} />;
    case 'episode':
      return <EpisodeForm entry={entry?.kind === kind ? entry : undefined} />;
    case 'note':
      return <NoteForm entry={entry?.kind === kind ? entry : undefined} />;
  }
}

export const EntrySheets = observer(function EntrySheets(): ReactNode {
  const { entrySheet } = useStores();
  return entrySheet.openSheets.map(({ key, request }) => (
    <Sheet key={key} onClosed={() => entrySheet.removeSheet(key)}>
      <EntryForm {...request} />
    </Sheet>
  ));
});
