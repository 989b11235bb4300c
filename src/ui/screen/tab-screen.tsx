import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../tokens';
import { ScreenFrame } from './screen-frame';
import { TabHeader, type TabHeaderProps } from './tab-header';

type TabScreenProps = PropsWithChildren<TabHeaderProps & Pick<ScrollViewProps, 'refreshControl'>>;

export function TabScreen({ refreshControl, children, ...headerProps }: TabScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <TabHeader {...headerProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
