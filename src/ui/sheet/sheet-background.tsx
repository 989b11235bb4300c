import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { radius } from '../tokens';

/** Replaces the library's background and handle, each of which is a screen-reader stop. */
export function SheetBackground(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.surface }]}>
      <View style={[styles.handle, { backgroundColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { width: 36, height: 5, marginTop: 8, borderRadius: radius.pill },
});
