import { screen } from '@testing-library/react-native';

import { ELECTROLYTE_DRINK } from '../../../dev/sample-data/sample-lists';
import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { fillField, pressButton, selectRadio } from '../../../tests/support/user-actions';

test('logs a preset in two taps', async () => {
  await renderApp({ arrange: ({ presets }) => presets.saveItem(ELECTROLYTE_DRINK) });

  await pressButton('Salt/Fluid');
  await pressButton(/^Electrolyte drink/);

  expect(
    screen.getByRole('button', { name: 'Electrolyte drink, 500 ml, 1000 mg sodium, 9:41 AM' }),
  ).toBeOnTheScreen();
});

test('saves a named amount as a preset', async () => {
  const app = await renderApp();
  await pressButton('Salt/Fluid');
  await selectRadio('500 ml');
  await selectRadio('1000 mg');
  await pressButton('Save as preset, add note');
  await fillField('Preset name', 'Broth');

  await pressButton('Save');

  expect(app.stores.presets.value).toMatchObject([{ name: 'Broth', fluidMl: 500, sodiumMg: 1000 }]);
});

test('shows the conversion of grams of salt', async () => {
  await renderApp();
  await pressButton('Salt/Fluid');
  await selectRadio('g salt');

  await fillField('Salt, g salt', '2.5');

  expect(screen.getByText('2.5 g salt = 1000 mg sodium')).toBeOnTheScreen();
});

test('converts a tapped amount when the unit changes', async () => {
  await renderApp();
  await pressButton('Salt/Fluid');
  await selectRadio('250 ml');

  await selectRadio('oz');

  expect(screen.getByLabelText('Fluid, oz')).toHaveDisplayValue('8.5');
});

test('keeps 250 ml when the entry is saved unchanged in oz', async () => {
  const app = await renderApp({
    entries: [createEntryFixture('intake', { fluidMl: 250 })],
    arrange: ({ settings }) => settings.updateSettings({ fluidUnit: 'oz' }),
  });
  await pressButton('8.5 oz, 8:00 AM');

  await pressButton('Save');

  expect(app.stores.journal.getEntries(TODAY)).toMatchObject([{ fluidMl: 250 }]);
});
