import { screen } from '@testing-library/react-native';

import { createEntryFixture, DIZZINESS_ID } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import {
  fillField,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../../tests/support/user-actions';

function archiveDizziness({ symptoms }) {
  symptoms.saveItem({ id: DIZZINESS_ID, name: 'Dizziness', isArchived: true });
}

async function addItem(buttonName, name) {
  await pressButton(buttonName);
  await fillField('Name', name);
  await pressButton('Add');
}

test('saves the duration, triggers and note', async () => {
  await renderApp();
  await pressButton('Symptom');
  await selectRadio('Fatigue');
  await selectRadio(/^0 of 10/);
  await toggleCheckbox('Heat');
  await pressButton('Duration and note');
  await fillField('Duration, min', '20');
  await fillField('Note', 'Outside');

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Fatigue, 0 of 10, 20 min, Heat, Outside, 9:41 AM' }),
  ).toBeOnTheScreen();
});

test('selects a symptom that is created inside the form', async () => {
  await renderApp();
  await pressButton('Symptom');

  await addItem('Add a symptom', ' Air  hunger ');

  expect(screen.getByRole('radio', { name: 'Air hunger' })).toBeChecked();
});

test('selects a trigger that is created inside the form', async () => {
  await renderApp();
  await pressButton('Symptom');

  await addItem('Add a trigger', 'Coffee');

  expect(screen.getByRole('checkbox', { name: 'Coffee' })).toBeChecked();
});

test('offers the most used trigger first', async () => {
  await renderApp({ entries: [createEntryFixture('symptom', { triggerTags: ['Coffee'] })] });

  await pressButton('Symptom');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Coffee');
});

test('hides an archived symptom from a new entry', async () => {
  await renderApp({ arrange: archiveDizziness });

  await pressButton('Symptom');

  expect(screen.queryByRole('radio', { name: 'Dizziness' })).toBeNull();
});

test('keeps an archived symptom selected in its existing entry', async () => {
  await renderApp({ entries: [createEntryFixture('symptom')], arrange: archiveDizziness });

  await pressButton(/^Dizziness/);

  expect(screen.getByRole('radio', { name: 'Dizziness' })).toBeChecked();
});
