import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../icon-button';
import { Text } from '../text';
import { MIN_TARGET_SIZE, spacing } from '../tokens';
import { useGoBack } from './use-go-back';

const DISMISS_BUTTONS = {
  back: { label: 'Back', icon: ChevronLeft },
  close: { label: 'Close', icon: X },
  minimize: { label: 'Minimize', icon: ChevronDown },
};

export interface StackHeaderProps {
  title: string;
  dismissType?: keyof typeof DISMISS_BUTTONS;
  /** One IconButton at the end of the header. */
  headerAction?: ReactNode;
}

export function StackHeader({
  title,
  dismissType = 'back',
  headerAction,
}: StackHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton {...DISMISS_BUTTONS[dismissType]} onPress={goBack} />
      <Text role="heading" variant="navigationTitle" isCentered style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE },
});
