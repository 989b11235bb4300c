import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeartRateChart } from './heart-rate-chart';
import { formatSignedInteger } from '../../domain/locale/format-number';
import type { TestMeasurements } from '../../domain/standing-test/standing-test-entry';
import { NO_READINGS_TEXT } from '../../domain/standing-test/standing-test-labels';
import { summarizeStandingTest } from '../../domain/standing-test/summarize-standing-test';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** The headline of a result. Without standing readings it shows the lying heart rate, not a rise. */
export function RiseCard({ test }: { test: TestMeasurements }): ReactNode {
  const { peakHeartRate, isComplete } = summarizeStandingTest(test);
  const headline = peakHeartRate
    ? {
        title: 'Maximum heart-rate rise',
        value: formatSignedInteger(peakHeartRate.change),
        unit: `bpm at ${peakHeartRate.minute} min`,
      }
    : { title: NO_READINGS_TEXT, value: test.baselineHeartRate, unit: 'bpm lying' };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="secondary" color="textSecondary" style={styles.text}>
          {headline.title}
        </Text>
        <CardTitle
          icon={isComplete ? Check : CircleDashed}
          title={isComplete ? 'Complete' : 'Incomplete'}
          color="textSecondary"
          isCompact
        />
      </View>
      <View
        accessible
        role="group"
        aria-label={`${headline.value} ${headline.unit}`}
        style={styles.value}
      >
        <Text variant="display">{headline.value}</Text>
        <Text color="textSecondary" style={styles.text}>
          {headline.unit}
        </Text>
      </View>
      {peakHeartRate && <HeartRateChart test={test} peakMinute={peakHeartRate.minute} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
