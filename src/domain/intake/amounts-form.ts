import type { IntakeAmounts } from './intake-entry';
import { formatAmountField, parseAmountField, type AmountUnit, type IntakeUnits } from './units';
import type { FieldResult, ValidationErrors } from '../forms/form-result';
import type { Locale } from '../locale/locale';

/** The fluid and salt fields that the entry, preset and target forms share. */
export interface AmountsFormValues extends IntakeUnits {
  fluid: string;
  salt: string;
  /** The stored or tapped amounts behind the text, which is rounded for display. */
  exactAmounts: IntakeAmounts;
}

export function createAmountsFormValues(
  { fluidMl, sodiumMg }: IntakeAmounts,
  { fluidUnit, saltUnit }: IntakeUnits,
  locale: Locale,
): AmountsFormValues {
  return {
    fluid: formatAmountField(fluidMl, fluidUnit, locale),
    salt: formatAmountField(sodiumMg, saltUnit, locale),
    fluidUnit,
    saltUnit,
    exactAmounts: { fluidMl, sodiumMg },
  };
}

/** Unchanged text keeps `exactAmount`: 250 ml displays as 8.5 oz, which would parse to 251 ml. */
function parseEditedAmount(
  text: string,
  unit: AmountUnit,
  exactAmount: number | undefined,
  locale: Locale,
): FieldResult<number> {
  if (text === formatAmountField(exactAmount, unit, locale)) return { value: exactAmount };
  return parseAmountField(text, unit, locale);
}

export function parseAmountFields(
  values: AmountsFormValues,
  locale: Locale,
): { amounts: IntakeAmounts; errors: ValidationErrors<AmountsFormValues> } {
  const { exactAmounts } = values;
  const fluid = parseEditedAmount(values.fluid, values.fluidUnit, exactAmounts.fluidMl, locale);
  const salt = parseEditedAmount(values.salt, values.saltUnit, exactAmounts.sodiumMg, locale);
  return {
    amounts: { fluidMl: fluid.value, sodiumMg: salt.value },
    errors: { fluid: fluid.error, salt: salt.error },
  };
}

/**
 * Converts an exact amount to the new unit. Text that the user typed stays as typed, because
 * selecting a unit after typing a number states the unit of that number.
 */
export function changeUnits(
  values: AmountsFormValues,
  units: Partial<IntakeUnits>,
  locale: Locale,
): AmountsFormValues {
  const previousValues = createAmountsFormValues(values.exactAmounts, values, locale);
  const nextValues = createAmountsFormValues(values.exactAmounts, { ...values, ...units }, locale);
  return {
    ...nextValues,
    fluid: values.fluid === previousValues.fluid ? nextValues.fluid : values.fluid,
    salt: values.salt === previousValues.salt ? nextValues.salt : values.salt,
  };
}

/** Sets one field to a suggested base amount, or clears it, and leaves the other as it is. */
export function selectAmount(
  values: AmountsFormValues,
  quantity: keyof IntakeAmounts,
  amount: number | undefined,
  locale: Locale,
): Partial<AmountsFormValues> {
  const { fluid, salt, exactAmounts } = createAmountsFormValues(
    { ...values.exactAmounts, [quantity]: amount },
    values,
    locale,
  );
  return quantity === 'fluidMl' ? { fluid, exactAmounts } : { salt, exactAmounts };
}
