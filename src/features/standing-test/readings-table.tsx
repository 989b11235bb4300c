import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSignedInteger } from '../../domain/locale/format-number';
import type { TestMeasurements } from '../../domain/standing-test/standing-test-entry';
import {
  formatMinuteLabel,
  formatTimerSeconds,
  NOT_MEASURED_TEXT,
} from '../../domain/standing-test/standing-test-labels';
import {
  summarizeStandingTest,
  type MeasurementRow,
} from '../../domain/standing-test/summarize-standing-test';
import { formatBloodPressure } from '../../domain/vitals/measurements';
import { useStores } from '../../stores/store-context';
import { Columns } from '../../ui/columns';
import { ListCard } from '../../ui/list-card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

interface TableCell {
  value: string | number | undefined;
  caption?: string | false;
}

const COLUMNS: { title: string; weight: number; getCell: (row: MeasurementRow) => TableCell }[] = [
  {
    title: 'Time',
    weight: 3.5,
    getCell: ({ minute, elapsedSeconds }) => ({
      value: formatMinuteLabel(minute),
      caption: elapsedSeconds !== undefined && `at ${formatTimerSeconds(elapsedSeconds)}`,
    }),
  },
  {
    title: 'Heart rate',
    weight: 3.5,
    getCell: ({ heartRate, heartRateRise }) => ({
      value: heartRate,
      caption: heartRateRise !== undefined && formatSignedInteger(heartRateRise),
    }),
  },
  { title: 'Blood pressure', weight: 5, getCell: (row) => ({ value: formatBloodPressure(row) }) },
  { title: 'Pulse pressure', weight: 4.8, getCell: (row) => ({ value: row.pulsePressure }) },
];

const COLUMN_WEIGHTS = COLUMNS.map(({ weight }) => weight);

const TableRow = observer(function TableRow({ row }: { row: MeasurementRow }): ReactNode {
  const isStacked = useIsStackedLayout();
  const symptomNames = row.symptomIds.map(useStores().formatContext.getSymptomName);
  const cells = COLUMNS.map(({ title, getCell }) => ({ title, ...getCell(row) }));
  const cellLabels = cells.map(({ title, value, caption }) =>
    [`${title} ${value ?? NOT_MEASURED_TEXT}`, caption].filter(Boolean).join(', '),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[...cellLabels, ...symptomNames].join('. ')}
      style={styles.row}
    >
      <Columns weights={COLUMN_WEIGHTS}>
        {cells.map(({ title, value, caption }) => (
          <View key={title}>
            {isStacked && (
              <Text variant="caption" color="textSecondary">
                {title}
              </Text>
            )}
            {value === undefined ? (
              <Text variant="caption" color="textSecondary" style={styles.missingValue}>
                {NOT_MEASURED_TEXT}
              </Text>
            ) : (
              <Text weight="semibold" isTabular>
                {value}
              </Text>
            )}
            {Boolean(caption) && (
              <Text variant="caption" color="textSecondary" isTabular>
                {caption}
              </Text>
            )}
          </View>
        ))}
      </Columns>
      {symptomNames.length > 0 && (
        <Text variant="caption" color="symptom">
          {symptomNames.join(', ')}
        </Text>
      )}
    </View>
  );
});

export function ReadingsTable({ test }: { test: TestMeasurements }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <ListCard>
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          <Columns weights={COLUMN_WEIGHTS}>
            {COLUMNS.map(({ title }) => (
              <Text key={title} variant="caption" color="textSecondary">
                {title}
              </Text>
            ))}
          </Columns>
        </View>
      )}
      {summarizeStandingTest(test).rows.map((row) => (
        <TableRow key={row.minute} row={row} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  missingValue: { paddingVertical: spacing.xxs },
});
