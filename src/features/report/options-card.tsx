import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisitDetailsSheet } from './visit-details-sheet';
import { PATTERN_DAY_COUNT } from '../../domain/insights/analyze-patterns';
import type { ReportStore } from '../../stores/report-store';
import { useStores } from '../../stores/store-context';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const CONTENT_OPTIONS = [
  { key: 'hasNotes', title: 'Notes' },
  { key: 'hasMood', title: 'Mood', label: 'Mood and energy' },
  { key: 'hasPatterns', title: 'Patterns' },
] as const;

export const OptionsCard = observer(function OptionsCard({
  store,
}: {
  store: ReportStore;
}): ReactNode {
  const { feedback } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { options } = store;
  return (
    <>
      <ListCard>
        <ListRow
          title="Name and questions"
          valueText={options.patientName || options.visitQuestions ? 'Edit' : 'Add'}
          onPress={() => setIsSheetOpen(true)}
        />
        <View style={styles.contentOptions}>
          <Text weight="semibold">Also include</Text>
          <ChipRow>
            {CONTENT_OPTIONS.map(({ key, ...texts }) => (
              <Chip
                key={key}
                role="checkbox"
                isStretched
                isSelected={options[key]}
                onPress={() =>
                  feedback.attemptWrite(() => store.updateOptions({ [key]: !options[key] }))
                }
                {...texts}
              />
            ))}
          </ChipRow>
          {options.hasPatterns && (
            <Text variant="caption" color="textSecondary">
              Patterns cover the last {PATTERN_DAY_COUNT} days, whichever dates you choose.
            </Text>
          )}
        </View>
      </ListCard>
      {isSheetOpen && <VisitDetailsSheet store={store} onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  contentOptions: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
