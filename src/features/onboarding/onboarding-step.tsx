import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreLink } from './restore-link';
import { Divider } from '../../ui/divider';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

export interface StepProps {
  /** Such as "Step 1 of 3". */
  progressText: string;
  onContinue: () => void;
}

interface OnboardingStepProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
  progressText: string;
  actions: ReactNode;
}

export function OnboardingStep({
  illustration,
  title,
  message,
  progressText,
  actions,
  children,
}: OnboardingStepProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const isStacked = useIsStackedLayout();
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        {!isStacked && illustration}
        <Text role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {children}
        {isStacked && <RestoreLink />}
      </ScrollView>
      {isStacked && <Divider />}
      <View style={[styles.footer, { paddingBottom }]}>
        <Text variant="compact" weight="regular" color="textSecondary" isCentered>
          {progressText}
        </Text>
        {actions}
        {!isStacked && <RestoreLink />}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
  title: { marginTop: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
});
