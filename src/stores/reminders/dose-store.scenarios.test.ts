import { createBackupText } from '../../../dev/sample-data/sample-files';
import { MIDODRINE, TODAY } from '../../../tests/support/entry-fixtures';
import { restoreBackup } from '../../../tests/support/file-actions';
import {
  createMedicationReminder,
  createStoresWithReminders,
  submitMedicationForm,
} from '../../../tests/support/reminder-fixtures';
import { getDoseKey } from '../../domain/reminders/scheduled-dose';

let stores;
let services;

async function scheduleTimes(times) {
  ({ stores, services } = await createStoresWithReminders([createMedicationReminder({ times })]));
}

function changeReminder(changes) {
  stores.reminders.saveReminder({ ...stores.reminders.value[0], ...changes });
}

function toTimestamp(time, date = TODAY) {
  return `${date}T${time}:00-08:00`;
}

function setTime(time, date) {
  services.clock.setTime(toTimestamp(time, date));
  stores.device.refreshState();
}

function logAt(time, changes) {
  setTime(time);
  submitMedicationForm(stores, changes);
  return stores.journal.getEntries(TODAY)[0];
}

function listUnloggedTimesAt(time, date) {
  setTime(time, date);
  return stores.doses.dueDoses.filter((dose) => !dose.entry).map((dose) => dose.time);
}

describe('an early dose', () => {
  test('counts for a first dose that is two hours ahead', async () => {
    await scheduleTimes(['09:00']);

    logAt('07:00');

    expect(listUnloggedTimesAt('09:00')).toEqual([]);
  });

  test('needs a selection if the first dose is more than two hours ahead', async () => {
    await scheduleTimes(['09:00']);

    expect(() => logAt('06:59')).toThrow('To save, confirm which dose this is.');
  });

  test('counts for the next dose if the user selects it', async () => {
    await scheduleTimes(['09:00', '13:00']);
    logAt('09:00');

    logAt('12:15', {
      doseOptionKey: getDoseKey({ medicationId: MIDODRINE.id, date: TODAY, time: '13:00' }),
    });

    expect(listUnloggedTimesAt('13:00')).toEqual([]);
  });

  test('leaves the next dose due if it is an extra dose', async () => {
    await scheduleTimes(['09:00']);

    logAt('08:00', { doseOptionKey: 'extra' });

    expect(listUnloggedTimesAt('09:00')).toEqual(['09:00']);
  });

  test('counts for a reminder that is switched on afterwards', async () => {
    await scheduleTimes(['09:00']);
    changeReminder({ isEnabled: false });
    logAt('08:00');

    changeReminder({ isEnabled: true });

    expect(listUnloggedTimesAt('09:00')).toEqual([]);
  });
});

describe('a form entry after midnight', () => {
  beforeEach(async () => {
    await scheduleTimes(['23:30']);
    logAt('00:10');
  });

  test('logs the previous day’s dose', () => {
    stores.doses.logDose({ medicationId: MIDODRINE.id, date: '2027-01-08', time: '23:30' }, 'take');

    expect(stores.journal.getEntries(TODAY)).toHaveLength(1);
  });

  test('leaves the new day’s dose due', () => {
    expect(listUnloggedTimesAt('23:30')).toEqual(['23:30']);
  });
});

describe('a logged dose', () => {
  let entry;

  beforeEach(async () => {
    await scheduleTimes(['05:00', '09:00']);
    entry = logAt('09:05');
  });

  test('stays logged after its time is corrected to before the due period', () => {
    submitMedicationForm(stores, { occurredAt: toTimestamp('08:20') }, entry);

    expect(listUnloggedTimesAt('09:10')).toEqual([]);
  });

  test('is due again after its entry is deleted', () => {
    stores.journal.deleteEntry(entry);

    expect(listUnloggedTimesAt('09:10')).toEqual(['09:00']);
  });

  test('is logged again after its deleted entry is restored', () => {
    stores.journal.deleteEntry(entry);

    stores.journal.saveEntry(entry);

    expect(listUnloggedTimesAt('09:10')).toEqual([]);
  });

  test('stays logged if an extra dose remains after its entry is deleted', () => {
    logAt('09:08', { doseOptionKey: 'extra' });

    stores.journal.deleteEntry(entry);

    expect(listUnloggedTimesAt('09:10')).toEqual([]);
  });

  test('does not block an edit of an extra dose', () => {
    const extraEntry = logAt('09:08', { doseOptionKey: 'extra' });

    submitMedicationForm(stores, { dose: '1 mg' }, extraEntry);

    expect(stores.journal.getEntries(TODAY)[0]).toMatchObject({ dose: '1 mg', isExtraDose: true });
  });

  test('stays logged after its reminder is replaced by a new one', () => {
    stores.reminders.setValue([createMedicationReminder({ times: ['05:00', '11:00'] })]);

    expect(listUnloggedTimesAt('11:00')).toEqual([]);
  });

  test('stays logged when its time recurs after westward travel', () => {
    services.clock.setTimeZone('Pacific/Honolulu');

    setTime('11:00');

    expect(stores.doses.dueDoses).toMatchObject([{ time: '09:00', entry: { id: entry.id } }]);
  });

  test('stays logged after a restore beside an equal reminder', async () => {
    const backupText = createBackupText(services);
    await scheduleTimes(['05:00', '09:00']);

    await restoreBackup({ stores, services }, backupText);

    expect(listUnloggedTimesAt('09:10')).toEqual([]);
  });
});

test.each([
  [['09:00'], ['10:15'], '10:15', []],
  [['09:00'], ['21:00'], '21:00', []],
  [['09:00'], ['10:15', '21:00'], '10:15', []],
  [['09:00'], ['10:15', '21:00'], '21:00', ['21:00']],
  [['09:00'], ['09:00', '13:00'], '13:00', ['13:00']],
  [['09:00', '21:00'], ['21:00'], '21:00', ['21:00']],
  [['05:00', '09:00'], ['08:00', '12:00'], '12:00', []],
])(
  'after 09:00 is logged and the times change from %j to %j, lists at %s %j as unlogged',
  async (previousTimes, times, currentTime, expectedTimes) => {
    await scheduleTimes(previousTimes);
    logAt('09:00');

    changeReminder({ times });

    expect(listUnloggedTimesAt(currentTime)).toEqual(expectedTimes);
  },
);

test('lists one dose for two reminders with the same medication and time', async () => {
  await scheduleTimes(['09:00']);

  stores.reminders.saveReminder(createMedicationReminder());

  expect(listUnloggedTimesAt('09:00')).toEqual(['09:00']);
});

test('keeps a dose logged when the end of DST repeats its time', async () => {
  await scheduleTimes(['01:30']);
  services.clock.setTime('2027-11-07T01:30:00-07:00');
  stores.device.refreshState();

  submitMedicationForm(stores);

  expect(listUnloggedTimesAt('01:30', '2027-11-07')).toEqual([]);
});

test('lists a dose whose time the start of DST skips', async () => {
  await scheduleTimes(['02:30']);

  expect(listUnloggedTimesAt('02:30', '2027-03-14')).toEqual(['02:30']);
});
