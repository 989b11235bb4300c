import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import type { Form } from '../../components/forms/use-form';
import { selectAmount, type AmountsFormValues } from '../../domain/intake/amounts-form';
import type { IntakeAmounts } from '../../domain/intake/intake-entry';
import { listSuggestedAmounts } from '../../domain/intake/suggested-amounts';
import { formatAmountValue, formatShortAmount } from '../../domain/intake/units';
import { useStores } from '../../stores/store-context';
import { ChoiceChips } from '../../ui/choice-chips';

interface AmountSuggestionsProps {
  quantity: keyof IntakeAmounts;
  form: Form<AmountsFormValues>;
}

export const AmountSuggestions = observer(function AmountSuggestions({
  quantity,
  form,
}: AmountSuggestionsProps): ReactNode {
  const { device, recentEntries } = useStores();
  const [lastAmount] = useState(
    () =>
      recentEntries.findLatestEntry('intake', (entry) => entry[quantity] !== undefined)?.[quantity],
  );
  const { values } = form;
  const isFluid = quantity === 'fluidMl';
  const unit = isFluid ? values.fluidUnit : values.saltUnit;
  const text = isFluid ? values.fluid : values.salt;
  const amounts = listSuggestedAmounts(unit, lastAmount);
  const formatValue = (amount: number): string => formatAmountValue(amount, unit, device.locale);
  return (
    <ChoiceChips
      options={amounts}
      getTitle={(amount) => formatShortAmount(amount, unit, device.locale)}
      value={amounts.find((amount) => formatValue(amount) === text)}
      tone={isFluid ? 'fluid' : 'salt'}
      onSelect={(amount) => form.setFields(selectAmount(values, quantity, amount, device.locale))}
      onClear={() => form.setFields(selectAmount(values, quantity, undefined, device.locale))}
    />
  );
});
