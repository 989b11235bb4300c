import { screen } from '@testing-library/react-native';

import { ELECTROLYTE_DRINK } from '../../../dev/sample-data/sample-lists';
import { renderApp } from '../../../tests/support/render-app';
import { fillField, pressButton } from '../../../tests/support/user-actions';

async function renderPresetEditor() {
  const app = await renderApp({
    url: '/presets',
    arrange: ({ presets }) => presets.saveItem(ELECTROLYTE_DRINK),
  });
  await pressButton(/^Electrolyte drink/);
  return app;
}

test('edits the amounts of a preset', async () => {
  await renderPresetEditor();
  await fillField('Fluid, ml', '750');

  await pressButton('Save');

  expect(screen.getByText('750 ml · 1000 mg sodium')).toBeOnTheScreen();
});

test('deletes a preset after confirmation', async () => {
  const app = await renderPresetEditor();
  await pressButton('Delete');

  await app.pressDialogButton('Delete');

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});
