import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEALTH_APPEARANCE } from '../../components/entry-appearance';
import { useHealthStatusText } from '../../components/use-health-status-text';
import type { LatestValue } from '../../domain/health/latest-vitals';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { Columns } from '../../ui/columns';
import { Divider } from '../../ui/divider';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';
import { ValueText } from '../../ui/value-text';

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" style={styles.text}>
      {text}
    </Text>
  );
}

function ValueColumn({ value }: { value: LatestValue }): ReactNode {
  return (
    <View accessible>
      <Caption text={value.label} />
      <ValueText variant="section" value={value.valueText} unit={value.unit} />
      <Caption text={value.ageText} />
    </View>
  );
}

function ValueRow({ value }: { value: LatestValue }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View accessible style={!isStacked && styles.row}>
      <Text variant="secondary" weight="semibold" style={styles.text}>
        {value.label}: {value.valueText} {value.unit}
      </Text>
      <Caption text={value.ageText} />
    </View>
  );
}

export const HealthVitalsCard = observer(function HealthVitalsCard(): ReactNode {
  const { health } = useStores();
  const { statusText } = useHealthStatusText();
  const isStacked = useIsStackedLayout();
  const values = health.isConnected ? health.latestVitals.listValues() : [];
  if (values.length === 0) return null;

  // An ECG classification is too long for a column, and a single column leaves the card empty.
  const numericValues = values.filter((value) => value.type !== 'ecgClass');
  const hasColumns = !isStacked && numericValues.length > 1;
  const rowValues = values.filter((value) => !hasColumns || !numericValues.includes(value));
  const { icon, tone } = HEALTH_APPEARANCE;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <CardTitle icon={icon} title={health.provider.name} color={tone} isCompact />
        <Caption text={statusText} />
      </View>
      {hasColumns && (
        <Columns>
          {numericValues.map((value) => (
            <ValueColumn key={value.type} value={value} />
          ))}
        </Columns>
      )}
      {hasColumns && rowValues.length > 0 && <Divider />}
      {rowValues.map((value) => (
        <ValueRow key={value.type} value={value} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
