import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { MIN_TARGET_SIZE, spacing } from '../tokens';

export interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        {overline !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  texts: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
