import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { fillField, pressButton, selectRadio } from '../../../tests/support/user-actions';

test('stores a target in grams of salt as sodium', async () => {
  const app = await renderApp({ url: '/targets' });
  await selectRadio('g salt');
  await fillField('Salt, g salt', '10');

  await pressButton('Save');

  expect(app.stores.settings.value.sodiumTargetMg).toBe(4000);
});

test('removes a target that is cleared', async () => {
  const app = await renderApp({
    url: '/targets',
    arrange: ({ settings }) => settings.updateSettings({ fluidTargetMl: 3000 }),
  });
  await fillField('Fluid, ml', '');

  await pressButton('Save');

  expect(app.stores.settings.value.fluidTargetMl).toBe(0);
});

test.each([
  ['Keep editing', 'Targets and units'],
  ['Discard', 'Today'],
])(
  'going back with unsaved changes and choosing "%s" shows %s',
  async (buttonLabel, expectedTitle) => {
    const app = await renderApp({ url: '/targets' });
    await fillField('Fluid, ml', '3000');
    await pressButton('Back');

    await app.pressDialogButton(buttonLabel);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  },
);
