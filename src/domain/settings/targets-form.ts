import type { Settings } from './settings';
import { hasErrors, type FormResult } from '../forms/form-result';
import {
  createAmountsFormValues,
  parseAmountFields,
  type AmountsFormValues,
} from '../intake/amounts-form';
import type { Locale } from '../locale/locale';

type Targets = Pick<Settings, 'fluidTargetMl' | 'sodiumTargetMg' | 'fluidUnit' | 'saltUnit'>;

export function createTargetsFormValues(targets: Targets, locale: Locale): AmountsFormValues {
  const amounts = {
    fluidMl: targets.fluidTargetMl || undefined,
    sodiumMg: targets.sodiumTargetMg || undefined,
  };
  return createAmountsFormValues(amounts, targets, locale);
}

export function parseTargetsForm(
  values: AmountsFormValues,
  locale: Locale,
): FormResult<AmountsFormValues, Targets> {
  const { amounts, errors } = parseAmountFields(values, locale);
  if (hasErrors(errors)) return { isValid: false, errors };
  const { fluidMl: fluidTargetMl = 0, sodiumMg: sodiumTargetMg = 0 } = amounts;
  const { fluidUnit, saltUnit } = values;
  return { isValid: true, output: { fluidTargetMl, sodiumTargetMg, fluidUnit, saltUnit } };
}
