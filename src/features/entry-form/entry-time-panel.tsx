import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EntryTimePicker } from '../../components/forms/entry-time-picker';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/duration';
import { toZonedTimestamp, type ZonedTimestamp } from '../../domain/time/zoned-timestamp';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { Divider } from '../../ui/divider';
import { FieldGroup } from '../../ui/fields/field-group';
import { ScrollTarget } from '../../ui/scroll-target';
import { spacing } from '../../ui/tokens';

const TIME_SHORTCUTS = [
  { title: 'Now', ageMs: 0 },
  { title: '15 minutes ago', ageMs: 15 * MS_PER_MINUTE },
  { title: '1 hour ago', ageMs: MS_PER_HOUR },
];

interface EntryTimePanelProps {
  occurredAt: ZonedTimestamp | undefined;
  isNewEntry: boolean;
  onChange: (occurredAt: ZonedTimestamp | undefined) => void;
  onClose: () => void;
}

export function EntryTimePanel({
  occurredAt,
  isNewEntry,
  onChange,
  onClose,
}: EntryTimePanelProps): ReactNode {
  const { device, services } = useStores();

  function applyShortcut(ageMs: number): void {
    const isTimeOfSaving = isNewEntry && ageMs === 0;
    onChange(
      isTimeOfSaving
        ? undefined
        : toZonedTimestamp(services.clock.getEpochMs() - ageMs, device.timeZone),
    );
    onClose();
  }

  return (
    // The button that opens the panel is in the pinned header, so the form may be scrolled down.
    <ScrollTarget isRevealedOnMount style={styles.panel}>
      <FieldGroup>
        <ChipRow>
          {TIME_SHORTCUTS.map(({ title, ageMs }) => (
            <Button
              key={title}
              title={title}
              variant="tinted"
              size="pill"
              onPress={() => applyShortcut(ageMs)}
            />
          ))}
        </ChipRow>
        <EntryTimePicker occurredAt={occurredAt ?? device.getZonedNow()} onChange={onChange} />
      </FieldGroup>
      <Divider />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
});
