import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, type EmptyStateProps } from '../empty-state';
import { spacing } from '../tokens';
import { ScreenFrame } from './screen-frame';

/** A whole screen for one message, such as an error. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 2 * spacing.xxxl },
});
