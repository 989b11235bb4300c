import { compareStructural } from 'mobx';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotEnoughData } from './not-enough-data';
import { PositionFilter } from './position-filter';
import { SymptomSelector } from './symptom-selector';
import { TREND_APPEARANCES } from './trend-appearance';
import { TrendCharts } from './trend-charts';
import type { Trend } from '../../domain/trends/build-trends';
import { hasEnoughData } from '../../domain/trends/trend-chart';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { MIN_TARGET_SIZE, spacing } from '../../ui/tokens';

/** Compares `trend` structurally, so that a recomputation renders only the cards that changed. */
export const TrendCard = memo(function TrendCard({ trend }: { trend: Trend }): ReactNode {
  const { icon, tone } = TREND_APPEARANCES[trend.id];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {trend.id === 'symptom' ? (
          <SymptomSelector trend={trend} />
        ) : (
          <View accessible role="heading" style={styles.heading}>
            <CardTitle icon={icon} title={trend.title} color={tone} />
          </View>
        )}
        {trend.id === 'heartRate' && <PositionFilter />}
      </View>
      <View style={styles.body}>
        {trend.charts.some(hasEnoughData) ? (
          <TrendCharts trend={trend} />
        ) : (
          <NotEnoughData trend={trend} />
        )}
      </View>
    </Card>
  );
}, compareStructural);

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.md, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  heading: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  body: { gap: spacing.md },
});
