import { useLocalSearchParams, useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { EarlierTestsCard } from './earlier-tests-card';
import { FindingsCard } from './findings-card';
import { MissingTestScreen } from './missing-test-screen';
import { ReadingsTable } from './readings-table';
import { RiseCard } from './rise-card';
import { StoppedCard } from './stopped-card';
import { getTestHref, useRouteTest } from './test-routes';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { getEntryDate } from '../../domain/entries/entry';
import { joinTextParts } from '../../domain/entries/entry-text';
import { formatDate, formatRelativeDate, formatTime } from '../../domain/locale/format-date';
import type { StandingTestEntry } from '../../domain/standing-test/standing-test-entry';
import {
  formatStopReason,
  formatTestContext,
  NOT_A_DIAGNOSIS_TEXT,
} from '../../domain/standing-test/standing-test-labels';
import { getLocalTime } from '../../domain/time/zoned-timestamp';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { Footnote } from '../../ui/footnote';
import { IconButton } from '../../ui/icon-button';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { useGoBack } from '../../ui/screen/use-go-back';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

const DetailsCard = observer(function DetailsCard({
  entry,
}: {
  entry: StandingTestEntry;
}): ReactNode {
  const { today, locale } = useStores().device;
  const dateText = formatRelativeDate(getEntryDate(entry), today, locale);
  return (
    <ListCard>
      <InfoRow
        icon={Clock}
        tone="note"
        title={`${dateText}, ${formatTime(getLocalTime(entry.occurredAt), locale)}`}
        subtitle={joinTextParts([formatStopReason(entry), formatTestContext(entry)])}
      />
    </ListCard>
  );
});

export const ResultScreen = observer(function ResultScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { origin } = useLocalSearchParams();
  const { device, entryActions, standingTest } = useStores();
  // Keeps a deleted test on screen during the closing transition.
  const [deletedEntry, setDeletedEntry] = useState<StandingTestEntry>();
  const entry = useRouteTest() ?? deletedEntry;
  if (!entry) return <MissingTestScreen />;

  async function deleteTest(test: StandingTestEntry): Promise<void> {
    if (!(await entryActions.confirmAndDeleteEntry(test))) return;
    setDeletedEntry(test);
    goBack();
  }

  function closeResult(): void {
    if (!standingTest.isDoubleTap()) goBack();
  }

  const isToday = getEntryDate(entry) === device.today;
  const dateText = formatDate(getEntryDate(entry), 'monthDay', device.locale);
  const isJustStopped = origin === 'timer' && entry.endCause !== 'lastReading';
  return (
    <StackScreen
      title={isToday ? 'Standing test' : `Standing test, ${dateText}`}
      dismissType="close"
      headerAction={
        <IconButton
          label="Edit test"
          icon={Pencil}
          onPress={() => router.navigate(getTestHref('edit', entry))}
        />
      }
      footer={<Button title="Done" onPress={closeResult} />}
    >
      {isJustStopped && <StoppedCard entry={entry} />}
      <RiseCard test={entry} />
      <FindingsCard entry={entry} />
      {entry.readings.length > 0 && <EarlierTestsCard entry={entry} />}
      <Footnote text={NOT_A_DIAGNOSIS_TEXT} />
      <SectionHeader title="All readings" caption="bpm and mmHg" />
      <ReadingsTable test={entry} />
      <DetailsCard entry={entry} />
      {entry.note !== '' && (
        <Card>
          <CardTitle icon={KIND_APPEARANCES.note.icon} title="Note" />
          <Text>{entry.note}</Text>
        </Card>
      )}
      <Button
        title="Delete"
        icon={Trash2}
        variant="plain"
        tone="danger"
        size="medium"
        onPress={() => void deleteTest(entry)}
      />
    </StackScreen>
  );
});
