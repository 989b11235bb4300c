import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import type { IntakeAmounts } from '../../domain/intake/intake-entry';
import { listSuggestedAmounts } from '../../domain/intake/suggested-amounts';
import { formatAmountValue, formatShortAmount, type AmountUnit } from '../../domain/intake/units';
import { useStores } from '../../stores/store-context';
import { ChoiceChips } from '../../ui/choice-chips';

interface AmountSuggestionsProps {
  quantity: keyof IntakeAmounts;
  unit: AmountUnit;
  text: string;
  onChangeText: (text: string) => void;
}

export const AmountSuggestions = observer(function AmountSuggestions({
  quantity,
  unit,
  text,
  onChangeText,
}: AmountSuggestionsProps): ReactNode {
  const { device, recentEntries } = useStores();
  const [lastAmount] = useState(
    () =>
      recentEntries.findLatestEntry('intake', (entry) => entry[quantity] !== undefined)?.[quantity],
  );
  const amounts = listSuggestedAmounts(unit, lastAmount);
  const formatValue = (amount: number): string => formatAmountValue(amount, unit, device.locale);
  return (
    <ChoiceChips
      options={amounts}
      getTitle={(amount) => formatShortAmount(amount, unit, device.locale)}
      value={amounts.find((amount) => formatValue(amount) === text)}
      tone={quantity === 'fluidMl' ? 'fluid' : 'salt'}
      onSelect={(amount) => onChangeText(formatValue(amount))}
      onClear={() => onChangeText('')}
    />
  );
});
