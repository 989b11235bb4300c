import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from './list-row';
import { spacing } from './tokens';
import { useIsStackedLayout } from './use-is-stacked-layout';

interface ControlRowProps extends ComponentProps<typeof ListRow> {
  control: ReactNode;
}

/** A pressable row followed by a separate control, such as a switch or a button. */
export function ControlRow({ control, ...rowProps }: ControlRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={!isStacked && styles.content}>
        <ListRow trailingIcon={null} {...rowProps} />
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { paddingBottom: spacing.md },
  content: { flex: 1 },
});
