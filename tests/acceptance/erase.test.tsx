import { screen } from '@testing-library/react-native';

import { createEntryFixture, TODAY } from '../support/entry-fixtures';
import { renderApp } from '../support/render-app';
import { completeOnboarding, fillField, openTab, pressButton } from '../support/user-actions';

async function submitEraseForm(confirmationText) {
  const app = await renderApp({ url: '/settings', entries: [createEntryFixture('symptom')] });
  await pressButton('Erase all data');
  await fillField('Type DELETE to confirm', confirmationText);
  await pressButton('Erase everything');
  return app;
}

test('check 12: History is empty after erasing all data', async () => {
  await submitEraseForm('DELETE');
  await completeOnboarding();

  await openTab('History');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('erases nothing without the confirmation text', async () => {
  const app = await submitEraseForm('DELET');

  expect(screen.getByRole('alert')).toHaveTextContent('Type the word DELETE to erase everything.');
  expect(app.stores.journal.getEntries(TODAY)).toHaveLength(1);
});
