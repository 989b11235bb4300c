import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { FLOATING_SHADOW, radius, spacing } from './tokens';
import { Touchable } from './touchable';
import { useIsStackedLayout } from './use-is-stacked-layout';

interface ToastViewProps {
  icon: IconComponent;
  text: string;
  onUndo?: () => void;
}

export function ToastView({ icon, text, onUndo }: ToastViewProps): ReactNode {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      {!isStacked && <Icon icon={icon} color="onInverse" size={18} />}
      <Text variant="control" color="onInverse" style={styles.text}>
        {text}
      </Text>
      {onUndo && (
        // The library's swipe responder would take over a press that moves by more than 2 points.
        <Touchable label="Undo" cancelable={false} onPress={onUndo} style={styles.undoButton}>
          <Text variant="control" weight="bold" color="inverseAccent">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  undoButton: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    marginHorizontal: -spacing.lg,
  },
});
