import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { spacing } from '../tokens';

interface FieldLabelProps {
  title: string;
  isOptional?: boolean;
  /** Shown at the end of the line, such as the selected value. */
  accessory?: ReactNode;
}

export function FieldLabel({ title, isOptional, accessory }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text weight="semibold" style={styles.title}>
        {title}
        {isOptional && (
          <Text variant="secondary" color="textSecondary">
            {' '}
            optional
          </Text>
        )}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
