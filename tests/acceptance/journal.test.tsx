import { screen } from '@testing-library/react-native';

import { createEntryFixture } from '../support/entry-fixtures';
import { renderApp } from '../support/render-app';
import { advanceClock } from '../support/settle-app';
import { fillField, openTab, pressButton, selectRadio } from '../support/user-actions';

async function logDizziness() {
  await pressButton('Symptom');
  await selectRadio('Dizziness');
  await selectRadio(/^6 of 10/);
  await pressButton('Save');
}

async function logSodium(amountText) {
  await pressButton('Salt/Fluid');
  await fillField('Salt (sodium), mg sodium', amountText);
  await pressButton('Save');
}

describe('check 2: symptom entry', () => {
  test('shows the card on Today after four taps', async () => {
    await renderApp();

    await logDizziness();

    expect(screen.getByText('Dizziness 6/10')).toBeOnTheScreen();
  });

  test('lists the entry in History', async () => {
    await renderApp();
    await logDizziness();

    await openTab('History');

    expect(screen.getByRole('button', { name: 'Dizziness, 6 of 10, 9:41 AM' })).toBeOnTheScreen();
  });
});

test('check 3: blocks a diastolic value above the systolic value with an inline error', async () => {
  const app = await renderApp();
  await pressButton('Vitals');
  await fillField('Systolic, mmHg', '80');
  await fillField('Diastolic, mmHg', '90');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Diastolic must be lower than systolic.');
  expect(app.stores.journal.listDates()).toEqual([]);
});

test('check 6: shows the salt total against the target', async () => {
  await renderApp();
  await pressButton(/^Salt \(sodium\), 0 mg/);
  await fillField('Salt (sodium), mg sodium', '5000');
  await pressButton('Save');

  await logSodium('1200');
  await logSodium('800');

  expect(screen.getByText('2000 / 5000 mg')).toBeOnTheScreen();
});

test('check 7: restores a deleted entry on undo within 5 s', async () => {
  const app = await renderApp({ url: '/history', entries: [createEntryFixture('symptom')] });
  await pressButton(/^Dizziness/);
  await pressButton('Delete');
  await app.pressDialogButton('Delete');
  await advanceClock(4400);

  await pressButton('Undo');

  expect(screen.getByText('Dizziness 6/10')).toBeOnTheScreen();
});
