import { resolveResponseTarget } from './response-target';
import { MIDODRINE } from '../../../tests/support/entry-fixtures';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';

const REMINDER = createMedicationReminder({ id: 'id-1', times: ['23:30'] });
const FORM_TARGET = { type: 'form', entryKind: 'medication', medicationId: MIDODRINE.id };

function createResponse(action, deliveredAt = '2027-01-08T23:30:00-08:00') {
  return {
    identifier: 'reminder/id-1/23:30/daily',
    action,
    deliveredAtMs: Date.parse(deliveredAt),
  };
}

function resolveTarget(response, reminders, now = '2027-01-09T00:30:00-08:00') {
  return resolveResponseTarget(response, reminders, Date.parse(now), 'America/Los_Angeles');
}

test.each(['2027-01-08T23:30:00-08:00', '2027-01-09T00:25:00-08:00'])(
  'assigns a 23:30 notification delivered at %s to the dose of January 8',
  (deliveredAt) => {
    const target = resolveTarget(createResponse('take', deliveredAt), [REMINDER]);

    expect(target).toMatchObject({ type: 'dose', dose: { date: '2027-01-08', time: '23:30' } });
  },
);

test('opens the form for Taken after the next dose has become due', () => {
  const target = resolveTarget(createResponse('take'), [REMINDER], '2027-01-09T23:10:00-08:00');

  expect(target).toEqual(FORM_TARGET);
});

test('skips the notification’s own dose after the next dose has become due', () => {
  const target = resolveTarget(createResponse('skip'), [REMINDER], '2027-01-09T23:10:00-08:00');

  expect(target).toMatchObject({ action: 'skip', dose: { date: '2027-01-08' } });
});

test.each(['take', 'skip'])('opens the form for %s on a time that was changed', (action) => {
  const target = resolveTarget(createResponse(action), [{ ...REMINDER, times: ['23:45'] }]);

  expect(target).toEqual(FORM_TARGET);
});

test('has no target for a tap on a deleted reminder', () => {
  expect(resolveTarget(createResponse('open'), [])).toBeUndefined();
});

test('opens the medication form for Taken on a deleted reminder', () => {
  const target = resolveTarget(createResponse('take'), []);

  expect(target).toEqual({ type: 'form', entryKind: 'medication' });
});

test('opens the standing test for one of its prompts', () => {
  const response = { ...createResponse('open'), identifier: 'standing-test-3' };

  expect(resolveTarget(response, [])).toEqual({ type: 'form', entryKind: 'standingTest' });
});
