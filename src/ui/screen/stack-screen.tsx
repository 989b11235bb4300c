import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '../scroll-target';
import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { useFooterRegistration } from './footer-height';
import { ScreenFrame } from './screen-frame';
import { StackHeader, type StackHeaderProps } from './stack-header';

// Leaves room below a focused input for its unit caption and error message.
const FOCUSED_INPUT_MARGIN = 64;

interface StackScreenProps extends PropsWithChildren<StackHeaderProps> {
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
}

export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactNode {
  const { colors } = useTheme();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  useFooterRegistration(hasFooter ? footerHeight : 0);
  return (
    <ScreenFrame>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <ScrollContent
          onScrollRequest={(options) => scrollRef.current?.scrollTo(options)}
          style={[styles.content, !hasFooter && { paddingBottom: bottomPadding + spacing.lg }]}
        >
          {children}
        </ScrollContent>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                paddingBottom: bottomPadding,
                backgroundColor: colors.background,
                borderColor: colors.divider,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
