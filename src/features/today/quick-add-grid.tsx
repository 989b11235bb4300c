import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useEntryNavigation } from '../../components/use-entry-navigation';
import { ENTRY_KIND_LABELS, type EntryKind } from '../../domain/entries/entry';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const QUICK_ADD_KINDS: EntryKind[] = [
  'symptom',
  'vitals',
  'standingTest',
  'medication',
  'intake',
  'exercise',
  'mood',
  'note',
];

// The window width, at 100% text, below which "Medication" does not fit a quarter of the card.
const MIN_FOUR_COLUMN_WIDTH = 320;

export function QuickAddGrid(): ReactNode {
  const { openNewEntry } = useEntryNavigation();
  const { width, fontScale } = useWindowDimensions();
  const buttonWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {QUICK_ADD_KINDS.map((kind) => (
        <Touchable
          key={kind}
          label={ENTRY_KIND_LABELS[kind]}
          onPress={() => openNewEntry(kind)}
          style={[styles.button, { width: buttonWidth }]}
        >
          <IconTile {...KIND_APPEARANCES[kind]} isLarge />
          <Text variant="caption" weight="semibold" isCentered>
            {ENTRY_KIND_LABELS[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  button: { alignItems: 'center', gap: spacing.xs },
});
