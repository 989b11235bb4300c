import { screen } from '@testing-library/react-native';

import { createEntryFixture, DIZZINESS_ID } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { fillField, pressButton } from '../../../tests/support/user-actions';

async function renameSymptom(currentName, newName) {
  await pressButton(currentName);
  await fillField('Name', newName);
  await pressButton('Save');
}

test('renames a symptom in its existing entries', async () => {
  await renderApp({ url: '/symptoms', entries: [createEntryFixture('symptom')] });

  await renameSymptom('Dizziness', 'Vertigo');
  await pressButton('Back');

  expect(screen.getByText('Vertigo 6/10')).toBeOnTheScreen();
});

test('refuses a duplicate name, ignoring case', async () => {
  await renderApp({ url: '/symptoms' });

  await renameSymptom('Dizziness', 'NAUSEA');

  expect(screen.getByRole('alert')).toHaveTextContent('“Nausea” is already in your list.');
});

test('accepts a change of case in a symptom’s own name', async () => {
  await renderApp({ url: '/symptoms' });

  await renameSymptom('Brain fog', 'Brain Fog');

  expect(screen.getByRole('button', { name: 'Brain Fog' })).toBeOnTheScreen();
});

test.each([
  ['Archive', true],
  ['Unarchive', false],
])('%s sets isArchived to %s', async (buttonName, isArchived) => {
  const app = await renderApp({
    url: '/symptoms',
    arrange: ({ symptoms }) =>
      symptoms.saveItem({ id: DIZZINESS_ID, name: 'Dizziness', isArchived: !isArchived }),
  });
  await pressButton('Dizziness');

  await pressButton(buttonName);

  expect(app.stores.symptoms.findItem(DIZZINESS_ID).isArchived).toBe(isArchived);
});
