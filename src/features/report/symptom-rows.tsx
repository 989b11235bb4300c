import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRowLines, type ReportTable } from '../../domain/report/report-table';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function SymptomRows({ table }: { table: ReportTable }): ReactNode {
  return table.rows.map((row, index) => {
    // `barLabel` already states the first value.
    const values = ['', ...row.values.slice(1)];
    return (
      <View key={index} accessible style={styles.row}>
        <View style={styles.header}>
          <Text weight="semibold" style={styles.text}>
            {row.title}
          </Text>
          <Text variant="secondary" isTabular style={styles.text}>
            {row.barLabel}
          </Text>
        </View>
        <ProgressBar fraction={row.barFraction ?? 0} color="symptom" trackColor="symptomTint" />
        <Text variant="caption" color="textSecondary">
          {listRowLines(table, { ...row, values }).join('\n')}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
