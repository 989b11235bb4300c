import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { radius } from './tokens';

interface ProgressBarProps {
  /** Values above 1 draw a full bar. */
  fraction: number;
  color: ColorName;
  trackColor: ColorName;
  height?: number;
}

/** Decorative: the adjacent text states the value. */
export function ProgressBar({
  fraction,
  color,
  trackColor,
  height = 6,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.bar,
          { height, width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill },
});
