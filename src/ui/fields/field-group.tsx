import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';

/** Keeps a label, its controls and its error closer together than neighboring fields. */
export function FieldGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
