import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { formatTime } from '../../domain/locale/format-date';
import { formatLastTaken } from '../../domain/medications/format-last-taken';
import { formatMedication } from '../../domain/medications/medication';
import type { DoseWithEntry } from '../../domain/reminders/dose-entry';
import { getDoseKey } from '../../domain/reminders/scheduled-dose';
import { MS_PER_SECOND } from '../../domain/time/duration';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { CardTitle } from '../../ui/card-title';
import { ControlRow } from '../../ui/control-row';
import { ListCard } from '../../ui/list-card';

// A logged dose keeps its row at first, so that a double tap cannot reach the next dose's button.
const MIN_CONFIRMATION_DURATION_MS = 10 * MS_PER_SECOND;

const DueDoseRow = observer(function DueDoseRow({ dose }: { dose: DoseWithEntry }): ReactNode {
  const { device, doses, entrySheet, medications, formatContext } = useStores();
  const { medicationId, entry } = dose;
  const title = formatMedication({
    name: formatContext.getMedicationName(medicationId),
    dose: (entry ?? medications.findItem(medicationId))?.dose ?? '',
  });

  if (entry) {
    return (
      <ControlRow
        {...KIND_APPEARANCES.medication}
        title={title}
        subtitle={doses.formatOutcome(entry)}
        onPress={() => entrySheet.openSheet({ kind: 'medication', entry })}
        control={<CardTitle icon={CircleCheck} title="Logged" color="accent" isCompact />}
      />
    );
  }

  const dueText = `Due ${formatTime(dose.time, device.locale)}`;
  const recentEntry = doses.findRecentTakenEntry(medicationId);
  const takenText = recentEntry && formatLastTaken(recentEntry, device.today, device.locale);
  return (
    <ControlRow
      {...KIND_APPEARANCES.medication}
      title={title}
      subtitle={takenText ? `${dueText}\n${takenText}` : dueText}
      onPress={() => entrySheet.openSheet({ kind: 'medication', medicationId })}
      control={
        <Button
          title="Taken"
          label={`Taken, ${title}, ${dueText}`}
          icon={Check}
          size="pill"
          onPress={() => doses.logDose(dose, 'take')}
        />
      }
    />
  );
});

export const DueDoseCards = observer(function DueDoseCards(): ReactNode {
  const { device, doses } = useStores();
  const visibleDoses = doses.dueDoses.filter(
    ({ entry }) =>
      !entry || device.lastTickMs - Date.parse(entry.createdAt) < MIN_CONFIRMATION_DURATION_MS,
  );
  if (visibleDoses.length === 0) return null;
  return (
    <ListCard>
      {visibleDoses.map((dose) => (
        <DueDoseRow key={getDoseKey(dose)} dose={dose} />
      ))}
    </ListCard>
  );
});
