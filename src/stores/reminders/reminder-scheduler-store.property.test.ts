import * as fc from 'fast-check';

import { MIDODRINE } from '../../../tests/support/entry-fixtures';
import {
  createMedicationReminder,
  createStoresWithReminders,
} from '../../../tests/support/reminder-fixtures';
import { deriveId } from '../../domain/ids';
import { ALL_WEEKDAYS } from '../../domain/reminders/reminder';
import { computeRequiredRequests } from '../../domain/reminders/reminder-requests';

const STANDING_TEST_PROMPT = {
  identifier: 'standing-test-1',
  title: 'Prompt',
  body: '',
  trigger: { type: 'date', epochMs: Date.parse('2028-01-01') },
};

const idArbitrary = fc.constantFrom(...['a', 'b', 'c', 'd'].map(deriveId));
const reminderArbitrary = fc
  .record({
    id: idArbitrary,
    label: fc.constantFrom('Morning', 'Evening'),
    medicationId: fc.constantFrom(MIDODRINE.id, undefined),
    times: fc.subarray(['00:00', '07:00', '09:41', '12:30', '20:00', '23:59'], { minLength: 1 }),
    weekdays: fc.subarray([...ALL_WEEKDAYS], { minLength: 1 }),
    isEnabled: fc.constantFrom(true, true, false),
  })
  .map(createMedicationReminder);

const operationArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('save'), reminderArbitrary) },
  fc.tuple(fc.constant('delete'), idArbitrary),
  fc.tuple(fc.constant('restore'), fc.uniqueArray(reminderArbitrary, { selector: ({ id }) => id })),
  fc.tuple(fc.constant('disableMedication'), fc.constant(MIDODRINE.id)),
  fc.tuple(fc.constant('setPermission'), fc.constantFrom('granted', 'blocked')),
);

/** `microtaskCount` varies how far a reconciliation gets before the next operation. */
const stepsArbitrary = fc.array(
  fc.record({ operation: operationArbitrary, microtaskCount: fc.nat(40) }),
);

function applyOperation([type, argument], stores, services) {
  switch (type) {
    case 'save':
      return stores.reminders.validateReminder(argument) ?? stores.reminders.saveReminder(argument);
    case 'delete':
      return stores.reminders.deleteReminder(argument);
    case 'restore':
      return stores.reminders.replaceReminders(argument);
    case 'disableMedication':
      return stores.reminders.disableMedicationReminders(argument);
    case 'setPermission':
      services.notifications.setPermission(argument);
      return services.lifecycle.returnToForeground();
  }
}

async function runSteps(steps) {
  const { stores, services } = await createStoresWithReminders([]);
  services.lifecycle.addForegroundListener(() => stores.reminderScheduler.reconcileNotifications());
  await services.notifications.scheduleNotification(STANDING_TEST_PROMPT);
  for (const { operation, microtaskCount } of steps) {
    applyOperation(operation, stores, services);
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }
  await jest.advanceTimersByTimeAsync(0);
  const isGranted = services.notifications.state.value.permission === 'granted';
  return {
    requiredRequests: isGranted ? computeRequiredRequests(stores.reminders.value) : [],
    scheduledRequests: services.notifications.listScheduledRequests(),
  };
}

test('schedules exactly the required requests after any edits and permission changes', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { requiredRequests, scheduledRequests } = await runSteps(steps);

    expect(new Set(scheduledRequests)).toEqual(
      new Set([STANDING_TEST_PROMPT, ...requiredRequests]),
    );
  });

  await fc.assert(property, { seed: 2027, numRuns: 150 });
});
