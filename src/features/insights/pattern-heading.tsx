import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SERIES_APPEARANCES } from './series-appearances';
import type { FormattedPattern } from '../../domain/insights/format-pattern';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

export function PatternHeading({ pattern }: { pattern: FormattedPattern }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.heading, !isStacked && styles.row]}>
      <IconTile {...SERIES_APPEARANCES[pattern.factorKind]} />
      <Text role="heading" weight="bold" style={styles.sentence}>
        {pattern.sentence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  sentence: { flexShrink: 1 },
});
