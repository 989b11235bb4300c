import { createAmountsFormValues, parseAmountFields, type AmountsFormValues } from './amounts-form';
import { MAX_PRESET_NAME_LENGTH, type IntakeAmounts, type IntakeEntry } from './intake-entry';
import type { IntakePreset } from './intake-preset';
import type { IntakeUnits } from './units';
import type { EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult } from '../forms/form-result';
import { trimName, validateName } from '../lists/named-item';
import type { Locale } from '../locale/locale';

export interface IntakeFormValues extends AmountsFormValues {
  presetName: string;
}

export function createIntakeFormValues(
  amounts: IntakeAmounts,
  presetName: string | undefined,
  units: IntakeUnits,
  locale: Locale,
): IntakeFormValues {
  return { ...createAmountsFormValues(amounts, units, locale), presetName: presetName ?? '' };
}

function parseRequiredAmounts(
  values: AmountsFormValues,
  locale: Locale,
): ReturnType<typeof parseAmountFields> {
  const isEmpty = values.fluid.trim() === '' && values.salt.trim() === '';
  return isEmpty
    ? { amounts: {}, errors: { fluid: 'Enter an amount of fluid or salt.' } }
    : parseAmountFields(values, locale);
}

/** `values.presetName` is optional, and may repeat the name of a preset that has the same amounts. */
export function parseIntakeForm(
  values: IntakeFormValues,
  presets: readonly IntakePreset[],
  locale: Locale,
): FormResult<IntakeFormValues, EntryFields<IntakeEntry>> {
  const { amounts, errors: amountErrors } = parseRequiredAmounts(values, locale);
  const presetName = trimName(values.presetName) || undefined;
  const otherPresets = presets.filter(
    ({ fluidMl, sodiumMg }) => fluidMl !== amounts.fluidMl || sodiumMg !== amounts.sodiumMg,
  );
  const errors = {
    ...amountErrors,
    presetName: presetName && validateName(presetName, MAX_PRESET_NAME_LENGTH, otherPresets),
  };
  if (hasErrors(errors)) return { isValid: false, errors };
  return { isValid: true, output: { kind: 'intake', ...amounts, presetName } };
}

export function parsePresetForm(
  values: IntakeFormValues,
  otherPresets: readonly IntakePreset[],
  locale: Locale,
): FormResult<IntakeFormValues, IntakeAmounts & { name: string }> {
  const { amounts, errors: amountErrors } = parseRequiredAmounts(values, locale);
  const errors = {
    presetName: validateName(values.presetName, MAX_PRESET_NAME_LENGTH, otherPresets),
    ...amountErrors,
  };
  if (hasErrors(errors)) return { isValid: false, errors };
  return { isValid: true, output: { name: trimName(values.presetName), ...amounts } };
}
