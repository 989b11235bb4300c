import { createEntryFixture, MIDODRINE, TODAY } from '../../../tests/support/entry-fixtures';
import {
  createMedicationReminder,
  createStoresWithReminders,
  submitMedicationForm,
} from '../../../tests/support/reminder-fixtures';
import { createRandomId } from '../../domain/ids';
import { deriveDoseEntryId } from '../../domain/reminders/scheduled-dose';

const REMINDER = createMedicationReminder({ times: ['05:00', '09:00'] });
const DOSE = { medicationId: MIDODRINE.id, date: TODAY, time: '09:00' };

let stores;
let services;

beforeEach(async () => {
  ({ stores, services } = await createStoresWithReminders([REMINDER]));
});

function listUnloggedTimes() {
  return stores.doses.dueDoses.filter((dose) => !dose.entry).map((dose) => dose.time);
}

function logAndEditDose(changes) {
  stores.doses.logDose(DOSE, 'take');
  submitMedicationForm(stores, changes, stores.journal.getEntries(TODAY)[0]);
}

test('logs the usual amount at the current time', () => {
  stores.doses.logDose(DOSE, 'take');

  expect(stores.journal.getEntries(TODAY)).toMatchObject([
    {
      medicationId: MIDODRINE.id,
      dose: '2.5 mg',
      doseStatus: 'taken',
      occurredAt: '2027-01-09T09:41:00-08:00',
    },
  ]);
});

test('logs a dose as late more than 60 minutes after its time', () => {
  services.clock.setTime('2027-01-09T10:01:00-08:00');

  stores.doses.logDose(DOSE, 'take');

  expect(stores.journal.getEntries(TODAY)).toMatchObject([{ doseStatus: 'late' }]);
});

test('keeps the first entry if a dose is logged again', () => {
  stores.doses.logDose(DOSE, 'take');

  stores.doses.logDose(DOSE, 'skip');

  expect(stores.journal.getEntries(TODAY)).toMatchObject([{ doseStatus: 'taken' }]);
});

test('keeps one entry if a dose is logged again after midnight', () => {
  stores.doses.logDose(DOSE, 'take');
  services.clock.setTime('2027-01-10T00:10:00-08:00');
  stores.device.refreshState();

  stores.doses.logDose(DOSE, 'take');

  expect(stores.journal.listDates()).toEqual([TODAY]);
});

test('makes a dose due again after undo', () => {
  stores.doses.logDose(DOSE, 'take');

  stores.feedback.undoToastAction();

  expect(listUnloggedTimes()).toEqual(['09:00']);
});

test('shows an error if the write fails', () => {
  services.keyValueStore.failWritesAfter(0);

  stores.doses.logDose(DOSE, 'take');

  expect(stores.feedback.toast.type).toBe('error');
});

test('gives a form entry the id of the due dose', () => {
  submitMedicationForm(stores);

  expect(stores.journal.getEntries(TODAY)).toMatchObject([{ id: deriveDoseEntryId(DOSE) }]);
});

test('keeps the current dose due after an entry that is backdated to an earlier dose', () => {
  submitMedicationForm(stores, { occurredAt: '2027-01-09T05:10:00-08:00' });

  expect(listUnloggedTimes()).toEqual(['09:00']);
});

test('saves an extra dose beside the scheduled one', () => {
  stores.doses.logDose(DOSE, 'take');

  submitMedicationForm(stores, { doseOptionKey: 'extra' });

  expect(stores.journal.getEntries(TODAY)).toHaveLength(2);
});

test('keeps the current dose due after an earlier dose is logged', () => {
  stores.doses.logDose({ ...DOSE, time: '05:00' }, 'take');

  expect(listUnloggedTimes()).toEqual(['09:00']);
});

test('records the skip of a past day’s dose at its scheduled time', () => {
  stores.doses.logDose({ ...DOSE, date: '2027-01-08' }, 'skip');

  expect(stores.journal.getEntries('2027-01-08')).toMatchObject([
    { doseStatus: 'skipped', occurredAt: '2027-01-08T09:00:00-08:00' },
  ]);
});

test('counts an entry that was logged before the reminder existed', () => {
  stores.journal.saveEntry(
    createEntryFixture('medication', { occurredAt: '2027-01-09T09:05:00-08:00' }),
  );

  expect(listUnloggedTimes()).toEqual([]);
});

test('keeps a dose logged after its time moves by 15 minutes', () => {
  stores.doses.logDose(DOSE, 'take');

  stores.reminders.saveReminder({ ...REMINDER, times: ['09:15'] });

  expect(listUnloggedTimes()).toEqual([]);
});

describe.each([
  ['another medication', { medicationId: createRandomId() }],
  ['the time of an earlier dose', { occurredAt: '2027-01-09T05:10:00-08:00' }],
  ['an earlier day', { occurredAt: '2027-01-05T09:00:00-08:00' }],
])('after a dose’s entry is edited to %s', (_description, changes) => {
  test('makes the dose due again', () => {
    logAndEditDose(changes);

    expect(listUnloggedTimes()).toEqual(['09:00']);
  });

  test('logs the dose under another id', () => {
    logAndEditDose(changes);

    stores.doses.logDose(DOSE, 'take');

    const entries = stores.journal.getEntriesInRange({ startDate: '2027-01-05', endDate: TODAY });
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(2);
  });
});

test.each([
  ['2027-01-08T23:00:00-08:00', true],
  ['2027-01-08T09:00:00-08:00', false],
])('reports a dose taken at %s as recent: %s', (occurredAt, isRecent) => {
  stores.journal.saveEntry(createEntryFixture('medication', { occurredAt }));

  expect(stores.doses.findRecentTakenEntry(MIDODRINE.id) !== undefined).toBe(isRecent);
});

test('ignores a skipped dose as the last one taken', () => {
  const takenEntry = createEntryFixture('medication', { occurredAt: '2027-01-08T09:00:00-08:00' });
  stores.journal.applyBatch([
    takenEntry,
    createEntryFixture('medication', { doseStatus: 'skipped' }),
  ]);

  expect(stores.doses.lastTakenEntries.get(MIDODRINE.id)).toEqual(takenEntry);
});
