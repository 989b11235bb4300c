import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';
import { useIsStackedLayout } from './use-is-stacked-layout';

interface ColumnsProps extends PropsWithChildren {
  gap?: number;
  /** Relative column widths. Columns are equal by default. */
  weights?: readonly number[];
}

/** Lays children out side by side, or stacks them under large text. */
export function Columns({ gap = spacing.sm, weights = [], children }: ColumnsProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[!isStacked && styles.row, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={!isStacked && { flex: weights[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
