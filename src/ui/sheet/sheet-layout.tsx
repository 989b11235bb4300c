import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconAppearance } from '../icon-tile';
import { spacing } from '../tokens';
import { useIsStackedLayout } from '../use-is-stacked-layout';
import { useSheet } from './sheet-context';
import { SheetHeader } from './sheet-header';
import { SheetScrollView } from './sheet-scroll-view';

export interface SheetLayoutProps extends PropsWithChildren {
  title: string;
  appearance?: IconAppearance;
  /** Moves into the scrolling content under large text, to keep the pinned header short. */
  headerAccessory?: ReactNode;
  footer?: ReactNode;
}

/** A pinned header and footer around scrolling content. Sizes the enclosing Sheet to fit them. */
export function SheetLayout({
  title,
  appearance,
  headerAccessory,
  footer,
  children,
}: SheetLayoutProps): ReactNode {
  const { requestClose, setContentHeight } = useSheet();
  const isStacked = useIsStackedLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (bodyHeight > 0) setContentHeight(Math.ceil(headerHeight + bodyHeight + footerHeight));
  }, [headerHeight, bodyHeight, footerHeight, setContentHeight]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={styles.container}
    >
      <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
        <SheetHeader
          title={title}
          appearance={isStacked ? undefined : appearance}
          accessory={!isStacked && headerAccessory}
        />
      </View>
      <SheetScrollView
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
        style={styles.body}
      >
        {isStacked && headerAccessory !== undefined && (
          <View style={styles.stackedAccessory}>{headerAccessory}</View>
        )}
        {children}
      </SheetScrollView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom }]}
      >
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  stackedAccessory: { alignItems: 'flex-start' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
