import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function Instruction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="sheetTitle" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.sm },
});
