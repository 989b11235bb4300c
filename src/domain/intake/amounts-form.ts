import type { IntakeAmounts } from './intake-entry';
import { formatAmountField, parseAmountField, type AmountUnit, type IntakeUnits } from './units';
import type { FieldResult, ValidationErrors } from '../forms/form-result';
import type { Locale } from '../locale/locale';

/** The fluid and salt fields that the entry, preset and target forms share. */
export interface AmountsFormValues extends IntakeUnits {
  fluid: string;
  salt: string;
  /** The stored amounts behind the initial text, which is rounded for display. */
  initialAmounts: IntakeAmounts;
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
    initialAmounts: { fluidMl, sodiumMg },
  };
}

/** Unchanged text keeps `initialAmount`: 250 ml displays as 8.5 oz, which would parse to 251 ml. */
function parseEditedAmount(
  text: string,
  unit: AmountUnit,
  initialAmount: number | undefined,
  locale: Locale,
): FieldResult<number> {
  if (text === formatAmountField(initialAmount, unit, locale)) return { value: initialAmount };
  return parseAmountField(text, unit, locale);
}

export function parseAmountFields(
  values: AmountsFormValues,
  locale: Locale,
): { amounts: IntakeAmounts; errors: ValidationErrors<AmountsFormValues> } {
  const { initialAmounts } = values;
  const fluid = parseEditedAmount(values.fluid, values.fluidUnit, initialAmounts.fluidMl, locale);
  const salt = parseEditedAmount(values.salt, values.saltUnit, initialAmounts.sodiumMg, locale);
  return {
    amounts: { fluidMl: fluid.value, sodiumMg: salt.value },
    errors: { fluid: fluid.error, salt: salt.error },
  };
}

/**
 * Converts a stored amount to the new unit. Text that the user typed stays as typed, because
 * selecting a unit after typing a number states the unit of that number.
 */
export function changeUnits(
  values: AmountsFormValues,
  units: Partial<IntakeUnits>,
  locale: Locale,
): AmountsFormValues {
  const previousValues = createAmountsFormValues(values.initialAmounts, values, locale);
  const nextValues = createAmountsFormValues(
    values.initialAmounts,
    { ...values, ...units },
    locale,
  );
  return {
    ...nextValues,
    fluid: values.fluid === previousValues.fluid ? nextValues.fluid : values.fluid,
    salt: values.salt === previousValues.salt ? nextValues.salt : values.salt,
  };
}
