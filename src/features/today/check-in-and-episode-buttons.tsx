import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useEntryNavigation } from '../../components/use-entry-navigation';
import { ENTRY_KIND_LABELS } from '../../domain/entries/entry';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { spacing } from '../../ui/tokens';

export const CheckInAndEpisodeButtons = observer(function CheckInAndEpisodeButtons(): ReactNode {
  const { device, checkIns } = useStores();
  const { openNewEntry } = useEntryNavigation();
  const hasCheckIn = checkIns.findCheckIn(device.today) !== undefined;
  const { icon, tone } = KIND_APPEARANCES.dailyCheckIn;
  return (
    <Columns>
      <Button
        title={hasCheckIn ? 'Checked in' : ENTRY_KIND_LABELS.dailyCheckIn}
        label={hasCheckIn ? 'Checked in, edit today’s check-in' : undefined}
        icon={hasCheckIn ? CircleCheck : icon}
        tone={tone}
        variant="tinted"
        size="medium"
        onPress={() => openNewEntry('dailyCheckIn')}
        style={styles.button}
      />
      <Button
        title={ENTRY_KIND_LABELS.episode}
        {...KIND_APPEARANCES.episode}
        variant="tinted"
        size="medium"
        onPress={() => openNewEntry('episode')}
        style={styles.button}
      />
    </Columns>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
