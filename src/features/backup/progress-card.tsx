import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './use-announcement';
import type { Progress } from '../../stores/backup/operation-store';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function ProgressCard({ label, fraction }: Progress): ReactNode {
  const percentage = Math.floor(fraction * 100);
  useAnnouncement(label);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <View style={styles.row}>
        <Text weight="semibold" style={styles.label}>
          {label}
        </Text>
        <Text color="textSecondary" isTabular>
          {percentage}%
        </Text>
      </View>
      <ProgressBar fraction={fraction} color="accent" trackColor="accentTint" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
});
