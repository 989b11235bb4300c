import { fireEvent, screen } from '@testing-library/react-native';

import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import {
  fillField,
  pressButton,
  selectDate,
  selectRadio,
  toggleCheckbox,
} from '../../../tests/support/user-actions';
import { MS_PER_DAY } from '../../domain/time/duration';

async function selectOverlongRange() {
  await renderApp({ url: '/report' });
  await selectRadio('Custom');
  await selectDate('From', '2026-10-01');
}

test('explains an empty range', async () => {
  await renderApp({ url: '/report' });

  expect(screen.getByRole('heading', { name: 'No entries to report' })).toBeOnTheScreen();
});

test('responds to a range selection before it rebuilds the preview', async () => {
  await renderApp({ url: '/report' });

  await fireEvent.press(screen.getByRole('radio', { name: '90 days' }));

  expect(screen.getByText('Updating…')).toBeOnTheScreen();
  expect(screen.getByText('Logged on 0 of 30 days')).toBeOnTheScreen();
});

test('shares the selected range while the preview is still updating', async () => {
  const app = await renderApp({ url: '/report' });
  await fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  await pressButton(/^PDF/);

  expect(app.services.fileSharing.sheetFiles[0].content).toContain('Logged on 0 of 7 days');
});

test('moves a preset range forward after midnight', async () => {
  const app = await renderApp({ url: '/report' });

  await app.resumeApp(MS_PER_DAY);

  expect(screen.getByRole('heading', { name: 'Dec 12, 2026 – Jan 10, 2027' })).toBeOnTheScreen();
});

test('uses the singular for a symptom in a report with one logged day', async () => {
  await renderApp({ url: '/report', entries: [createEntryFixture('symptom')] });

  expect(screen.getByText('1 of 1 day')).toBeOnTheScreen();
});

test('previews each question as its own paragraph', async () => {
  await renderApp({ url: '/report' });
  await pressButton(/^Name and questions/);
  await fillField('Questions for this visit', 'More salt?\n\nA tilt test?');

  await pressButton('Save');

  expect(screen.getByText('A tilt test?')).toBeOnTheScreen();
});

test('previews no note by default', async () => {
  await renderApp({ url: '/report', entries: [createEntryFixture('note')] });

  expect(screen.queryByText('A note')).not.toBeOnTheScreen();
});

test('previews a note once notes are included', async () => {
  await renderApp({ url: '/report', entries: [createEntryFixture('note')] });

  await toggleCheckbox('Notes');

  expect(screen.getByText('A note')).toBeOnTheScreen();
});

test('shows the rest of a long table on request', async () => {
  const entries = Array.from({ length: 9 }, () => createEntryFixture('episode'));
  await renderApp({ url: '/report', entries });

  await pressButton(/^Show all 9/);

  expect(screen.getAllByText('Near-faint')).toHaveLength(9);
});

test('previews the latest standing test', async () => {
  const readings = [{ minute: 3, heartRate: 104, symptomIds: [] }];

  await renderApp({ url: '/report', entries: [createEntryFixture('standingTest', { readings })] });

  expect(screen.getByText('Maximum rise +34 bpm')).toBeOnTheScreen();
});

test('shows the rise of an earlier standing test while it is collapsed', async () => {
  const earlierTest = createEntryFixture('standingTest', {
    occurredAt: '2027-01-02T08:00:00-08:00',
    readings: [{ minute: 3, heartRate: 104, symptomIds: [] }],
  });

  await renderApp({ url: '/report', entries: [earlierTest, createEntryFixture('standingTest')] });

  expect(screen.getByRole('button', { name: 'Jan 2, 8:00 AM · +34 bpm' })).toBeOnTheScreen();
});

test('previews the charts of the PDF', async () => {
  const entries = [70, 90].map((heartRate) => createEntryFixture('vitals', { heartRate }));
  await renderApp({ url: '/report', entries });

  await pressButton('1 chart in the PDF');

  expect(screen.getByText('Average 80 bpm, min 70, max 90, 1 day logged')).toBeOnTheScreen();
});

test('previews 9:00 for a dose that was logged at 15:00 for 09:00', async () => {
  const entry = createEntryFixture('medication', {
    occurredAt: `${TODAY}T09:00:00-08:00`,
    createdAt: `${TODAY}T23:00:00.000Z`,
  });
  await renderApp({ url: '/report', entries: [entry] });

  await pressButton('Jan 8 – Jan 9');
  await pressButton(/^Sat, Jan 9/);

  expect(screen.getByText('9:00 AM')).toBeOnTheScreen();
});

test('puts the saved name and questions in the PDF', async () => {
  const app = await renderApp({ url: '/report' });
  await pressButton(/^Name and questions/);
  await fillField('Your name', 'Alex Rivera');
  await fillField('Questions for this visit', 'Is a tilt test useful?');
  await pressButton('Save');

  await pressButton(/^PDF/);

  expect(app.services.fileSharing.sheetFiles[0].content).toMatch(
    /Alex Rivera.*Is a tilt test useful\?/s,
  );
});

test('shows an error for a custom range of more than 90 days', async () => {
  await selectOverlongRange();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A report can cover up to 90 days. These dates cover 101.',
  );
});

test('shortens a custom range to its last 90 days', async () => {
  await selectOverlongRange();

  await pressButton('Shorten to 90 days');

  expect(screen.getByRole('heading', { name: 'Oct 12, 2026 – Jan 9, 2027' })).toBeOnTheScreen();
});
