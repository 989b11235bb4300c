import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextBlock } from './text-block';
import { joinTextParts } from '../../domain/entries/entry-text';
import {
  formatRowDetails,
  listRowLines,
  MISSING_VALUE_TEXT,
  type ReportRow,
  type ReportTable,
  type ReportTopic,
} from '../../domain/report/report-table';
import { Divider } from '../../ui/divider';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** The window width, at the default text size, that a title and four values need. */
const MIN_GRID_WIDTH = 360;

/** The width of the title column relative to a value column. */
const DEFAULT_TITLE_WEIGHT = 2.5;
const TITLE_WEIGHTS: Partial<Record<ReportTopic, number>> = {
  standingTest: 0.8,
  positions: 1.6,
  medications: 3.2,
};

function getTitleWeight({ topic }: ReportTable): number {
  return TITLE_WEIGHTS[topic] ?? DEFAULT_TITLE_WEIGHT;
}

function GridHeader({ table }: { table: ReportTable }): ReactNode {
  return (
    <View aria-hidden style={styles.header}>
      <View style={{ flex: getTitleWeight(table) }} />
      {table.valueColumns.map(({ title, unit }) => (
        <Text
          key={title}
          variant="compact"
          weight="regular"
          color="textSecondary"
          style={styles.valueCell}
        >
          {unit ? `${title}\n${unit}` : title}
        </Text>
      ))}
    </View>
  );
}

function GridRow({ table, row }: { table: ReportTable; row: ReportRow }): ReactNode {
  const detailsText = formatRowDetails(table, row);
  return (
    <View
      accessible
      role="group"
      aria-label={joinTextParts([row.title, ...listRowLines(table, row)])}
    >
      <View style={styles.cells}>
        <Text variant="control" style={{ flex: getTitleWeight(table) }}>
          {row.title}
        </Text>
        {row.values.map((value, index) => (
          <Text key={index} variant="secondary" isTabular style={styles.valueCell}>
            {value || MISSING_VALUE_TEXT}
          </Text>
        ))}
      </View>
      {detailsText !== '' && (
        <Text variant="caption" color="textSecondary">
          {detailsText}
        </Text>
      )}
    </View>
  );
}

/** Aligns the values in columns where they fit, and otherwise labels each value. */
export function TableGrid({ table }: { table: ReportTable }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = table.valueColumns.length > 0 && width / fontScale >= MIN_GRID_WIDTH;
  return (
    <View style={styles.rows}>
      {hasColumns && <GridHeader table={table} />}
      {table.rows.map((row, index) => (
        <View key={index} style={styles.rows}>
          <Divider />
          {hasColumns ? (
            <GridRow table={table} row={row} />
          ) : (
            <TextBlock title={row.title} lines={listRowLines(table, row)} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-end' },
  cells: { flexDirection: 'row', alignItems: 'baseline' },
  valueCell: { flex: 1, minWidth: 48, textAlign: 'right' },
});
