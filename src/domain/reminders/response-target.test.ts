import { resolveResponseTarget } from './response-target';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';

const TIME_ZONE = 'America/Los_Angeles';

function createResponse(action, deliveredAt = '2027-01-08T23:30:00-08:00') {
  return {
    identifier: 'reminder/id-1/23:30/daily',
    action,
    deliveredAtMs: Date.parse(deliveredAt),
  };
}

test.each(['2027-01-08T23:30:00-08:00', '2027-01-09T00:25:00-08:00'])(
  'assigns a 23:30 notification delivered at %s to the dose of January 8',
  (deliveredAt) => {
    const reminder = createMedicationReminder({ id: 'id-1', times: ['23:30'] });

    const target = resolveResponseTarget(
      createResponse('take', deliveredAt),
      [reminder],
      TIME_ZONE,
    );

    expect(target).toMatchObject({ type: 'dose', dose: { date: '2027-01-08', time: '23:30' } });
  },
);

test('has no target for a tap on a deleted reminder', () => {
  expect(resolveResponseTarget(createResponse('open'), [], TIME_ZONE)).toBeUndefined();
});

test('opens the medication form for Taken on a deleted reminder', () => {
  const target = resolveResponseTarget(createResponse('take'), [], TIME_ZONE);

  expect(target).toEqual({ type: 'form', entryKind: 'medication' });
});

test('opens the standing test for one of its prompts', () => {
  const response = { ...createResponse('open'), identifier: 'standing-test-3' };

  expect(resolveResponseTarget(response, [], TIME_ZONE)).toEqual({
    type: 'form',
    entryKind: 'standingTest',
  });
});
