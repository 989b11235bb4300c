import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TREND_APPEARANCES } from './trend-appearance';
import { useEntryNavigation } from '../../components/use-entry-navigation';
import type { EntryKind } from '../../domain/entries/entry';
import type { Trend } from '../../domain/trends/build-trends';
import { formatInsufficientData } from '../../domain/trends/chart-description';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

export const NotEnoughData = observer(function NotEnoughData({
  trend,
}: {
  trend: Trend;
}): ReactNode {
  const { device, entrySheet } = useStores();
  const { openNewEntry } = useEntryNavigation();
  const isStacked = useIsStackedLayout();
  const { tone, entryKind, isWearableReading } = TREND_APPEARANCES[trend.id];
  const details = formatInsufficientData(trend.charts, device.today, device.locale);

  function openForm(kind: EntryKind): void {
    if (kind === 'symptom') entrySheet.openSheet({ kind, symptomId: trend.symptomId });
    else if (isWearableReading) entrySheet.openSheet({ kind: 'vitals', isWearableReading });
    else openNewEntry(kind);
  }

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <View
        accessible
        role="group"
        aria-label={`${trend.title}: Not enough data. ${details}`}
        style={styles.texts}
      >
        <Text weight="semibold">Not enough data</Text>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
      </View>
      {entryKind && (
        <Button
          title="Log"
          label={`Log ${trend.title}`}
          icon={Plus}
          variant="tinted"
          size="pill"
          tone={tone}
          onPress={() => openForm(entryKind)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
});
