import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

export function TrendsSkeleton(): ReactNode {
  const blockStyle = [styles.block, { backgroundColor: useTheme().colors.surfaceMuted }];
  return (
    <Card accessible role="progressbar" aria-label="Loading charts">
      <View style={[blockStyle, styles.title]} />
      <View style={[blockStyle, styles.readout]} />
      <View style={[blockStyle, styles.plot]} />
      <View style={blockStyle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { height: 44, borderRadius: spacing.sm, opacity: 0.6 },
  title: { width: '40%', height: 20 },
  readout: { width: '28%' },
  plot: { height: 152 },
});
