import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type TextInstance } from 'react-native';

import { IconButton } from '../icon-button';
import { IconTile, type IconAppearance } from '../icon-tile';
import { Text } from '../text';
import { ANIMATION_DURATION_MS, spacing } from '../tokens';
import { useSheet } from './sheet-context';

interface SheetHeaderProps {
  title: string;
  appearance?: IconAppearance;
  accessory?: ReactNode;
}

export function SheetHeader({ title, appearance, accessory }: SheetHeaderProps): ReactNode {
  const { requestClose } = useSheet();
  const titleRef = useRef<TextInstance>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.header}>
      <View style={styles.wrappingRow}>
        <View style={styles.titleRow}>
          {appearance && <IconTile {...appearance} />}
          <Text ref={titleRef} role="heading" variant="sheetTitle" style={styles.title}>
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      <IconButton label="Close" icon={X} onPress={requestClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  wrappingRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
    maxWidth: '100%',
  },
  title: { flexShrink: 1 },
});
