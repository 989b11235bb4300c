import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { computeDailyTotals } from '../../domain/intake/daily-totals';
import type { IntakeAmounts } from '../../domain/intake/intake-entry';
import { getQuickAddBaseAmount } from '../../domain/intake/suggested-amounts';
import {
  formatAmountValue,
  formatShortAmount,
  UNITS,
  type AmountUnit,
} from '../../domain/intake/units';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import type { IconAppearance } from '../../ui/icon-tile';
import { ProgressBar } from '../../ui/progress-bar';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ValueText } from '../../ui/value-text';

interface IntakeTotalCardProps extends IconAppearance {
  quantity: keyof IntakeAmounts;
  unit: AmountUnit;
  /** 0 means no target. */
  targetAmount: number;
}

export const IntakeTotalCard = observer(function IntakeTotalCard({
  quantity,
  unit,
  targetAmount,
  icon,
  tone,
}: IntakeTotalCardProps): ReactNode {
  const router = useRouter();
  const { device, journal, entryActions, feedback } = useStores();
  const { quantityLabel, symbol } = UNITS[unit];
  const totalAmount = computeDailyTotals(journal.getEntries(device.today))[quantity] ?? 0;
  const totalText = formatAmountValue(totalAmount, unit, device.locale);
  const targetText =
    targetAmount > 0 ? formatShortAmount(targetAmount, unit, device.locale) : undefined;
  const targetLabel = targetText ? `/ ${targetText}, Change target` : `${symbol}, Set target`;
  const quickAddAmount = getQuickAddBaseAmount(unit);
  const quickAddText = formatShortAmount(quickAddAmount, unit, device.locale);

  function addQuickAmount(): void {
    feedback.attemptWrite(() =>
      entryActions.addEntry({ kind: 'intake', [quantity]: quickAddAmount }),
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${quantityLabel}, ${totalText} ${targetLabel}`}
        onPress={() => router.navigate('/targets')}
        style={styles.summary}
      >
        <CardTitle icon={icon} title={quantityLabel} color={tone} isCompact />
        <ValueText
          value={totalText}
          unit={targetText ? `/ ${targetText}` : `${symbol} · Set\u00a0target`}
        />
        <ProgressBar
          fraction={targetText ? totalAmount / targetAmount : 0}
          color={tone}
          trackColor={`${tone}Tint`}
        />
      </Touchable>
      <Button
        title={quickAddText}
        label={`${quickAddText}, add ${quantityLabel.toLowerCase()}`}
        icon={Plus}
        variant="tinted"
        size="medium"
        tone={tone}
        onPress={addQuickAmount}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 14 },
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
});
