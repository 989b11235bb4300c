import { changeUnits } from './amounts-form';
import { createIntakeFormValues, parseIntakeForm } from './intake-form';
import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/fake-locale-service';

const METRIC_UNITS = { fluidUnit: 'ml', saltUnit: 'mgSodium' };
const EMPTY_VALUES = createIntakeFormValues({}, undefined, METRIC_UNITS, US_LOCALE);

test.each([
  ['8,5', 251, GERMAN_LOCALE],
  ['8.5', 251, US_LOCALE],
  ['.5', 15, US_LOCALE],
])('stores %s oz as %d ml', (fluid, expectedMl, locale) => {
  const result = parseIntakeForm({ ...EMPTY_VALUES, fluid, fluidUnit: 'oz' }, [], locale);

  expect(result.output.fluidMl).toBe(expectedMl);
});

test('stores 2.5 g of salt as 1000 mg of sodium', () => {
  const result = parseIntakeForm(
    { ...EMPTY_VALUES, salt: '2.5', saltUnit: 'gSalt' },
    [],
    US_LOCALE,
  );

  expect(result.output.sodiumMg).toBe(1000);
});

test('accepts the maximum amounts', () => {
  const result = parseIntakeForm(
    { ...EMPTY_VALUES, fluid: '10,000', salt: '20,000' },
    [],
    US_LOCALE,
  );

  expect(result.output).toEqual({ kind: 'intake', fluidMl: 10_000, sodiumMg: 20_000 });
});

test.each([
  [{ fluid: '10001' }, { fluid: 'Fluid must be between 0 and 10000 ml.' }],
  [{ salt: '20001' }, { salt: 'Salt (sodium) must be between 0 and 20000 mg.' }],
  [{ salt: '51', saltUnit: 'gSalt' }, { salt: 'Salt must be between 0 and 50 g.' }],
  [{}, { fluid: 'Enter an amount of fluid or salt.' }],
])('rejects %j', (overrides, expectedErrors) => {
  expect(parseIntakeForm({ ...EMPTY_VALUES, ...overrides }, [], US_LOCALE).errors).toEqual(
    expectedErrors,
  );
});

test('rejects the name of a preset that has other amounts', () => {
  const presets = [{ name: 'Broth', fluidMl: 200 }];

  const result = parseIntakeForm(
    { ...EMPTY_VALUES, fluid: '300', presetName: 'broth' },
    presets,
    US_LOCALE,
  );

  expect(result.errors).toEqual({ presetName: '“Broth” is already in your list.' });
});

test('converts a stored amount when its unit changes', () => {
  const values = createIntakeFormValues({ sodiumMg: 1000 }, undefined, METRIC_UNITS, US_LOCALE);

  expect(changeUnits(values, { saltUnit: 'gSalt' }, US_LOCALE).salt).toBe('2.5');
});

test('keeps a typed amount when its unit changes', () => {
  expect(changeUnits({ ...EMPTY_VALUES, salt: '2' }, { saltUnit: 'gSalt' }, US_LOCALE).salt).toBe(
    '2',
  );
});
