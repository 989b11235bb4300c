import {
  createCheckInFixture,
  createRatings,
  YESTERDAY,
} from '../../../tests/support/check-in-fixtures';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { FATIGUE_ID, TODAY } from '../../../tests/support/entry-fixtures';
import { deriveCheckInId } from '../../domain/check-in/check-in-entry';
import { createCheckInFormValues } from '../../domain/check-in/check-in-form';

const FORM_VALUES = createCheckInFormValues(createCheckInFixture(TODAY, { Fatigue: 4 }));

function createStoresWithEntries(...entries) {
  const { stores } = createTestStores();
  stores.journal.applyBatch(entries);
  return stores;
}

describe('saveCheckIn', () => {
  test.each([
    [TODAY, '2027-01-09T09:41:00-08:00'],
    [YESTERDAY, '2027-01-08T23:59:00-08:00'],
  ])('gives a new check-in for %s the time %s', (date, expectedTime) => {
    const { checkIns } = createStoresWithEntries();

    checkIns.saveCheckIn(date, FORM_VALUES);

    expect(checkIns.findCheckIn(date).occurredAt).toBe(expectedTime);
  });

  test('keeps one entry with the derived id when a day is saved twice', () => {
    const { checkIns, journal } = createStoresWithEntries();
    checkIns.saveCheckIn(TODAY, FORM_VALUES);

    checkIns.saveCheckIn(TODAY, { ...FORM_VALUES, sleepQuality: 1 });

    expect(journal.getEntries(TODAY)).toMatchObject([
      { id: deriveCheckInId(TODAY), sleepQuality: 1 },
    ]);
  });

  test('removes an answer that was cleared', () => {
    const { checkIns } = createStoresWithEntries(
      createCheckInFixture(TODAY, {}, { sleepQuality: 1 }),
    );

    checkIns.saveCheckIn(TODAY, FORM_VALUES);

    expect(checkIns.findCheckIn(TODAY).sleepQuality).toBeUndefined();
  });

  test('keeps the date after the time zone moves to the next day', () => {
    const { services, checkIns, journal } = createStoresWithEntries();
    services.clock.setTimeZone('Asia/Tokyo');

    checkIns.saveCheckIn(TODAY, FORM_VALUES);

    expect(journal.listDates()).toEqual([TODAY]);
  });

  test('offers to undo a new check-in', () => {
    const { checkIns, feedback } = createStoresWithEntries();
    checkIns.saveCheckIn(TODAY, FORM_VALUES);

    feedback.undoToastAction();

    expect(checkIns.findCheckIn(TODAY)).toBeUndefined();
  });
});

describe('listPreviousRatings', () => {
  test('ignores check-ins on and after the date', () => {
    const { checkIns } = createStoresWithEntries(
      createCheckInFixture('2027-01-05', { Fatigue: 2 }),
      createCheckInFixture(YESTERDAY, { Fatigue: 4 }),
      createCheckInFixture(TODAY, { Fatigue: 6 }),
    );

    expect(checkIns.listPreviousRatings(YESTERDAY, [FATIGUE_ID])).toEqual(
      createRatings({ Fatigue: 2 }),
    );
  });

  test('skips a check-in that rates none of the symptoms', () => {
    const { checkIns } = createStoresWithEntries(
      createCheckInFixture('2027-01-07', { Fatigue: 7 }),
      createCheckInFixture(YESTERDAY, {}, { sleepQuality: 2 }),
    );

    expect(checkIns.listPreviousRatings(TODAY, [FATIGUE_ID])).toMatchObject([{ severity: 7 }]);
  });

  test.each([
    ['2026-10-11', 1],
    ['2026-10-10', 0],
  ])('stops after 90 days: a check-in on %s gives %i ratings', (date, expectedCount) => {
    const { checkIns } = createStoresWithEntries(createCheckInFixture(date, { Fatigue: 2 }));

    expect(checkIns.listPreviousRatings(TODAY, [FATIGUE_ID])).toHaveLength(expectedCount);
  });
});

describe('isDateEditable', () => {
  test.each([
    ['2027-01-10', false],
    ['2027-01-09', true],
    ['2027-01-02', true],
    ['2027-01-01', false],
  ])('for %s without a check-in is %s', (date, expected) => {
    expect(createStoresWithEntries().checkIns.isDateEditable(date)).toBe(expected);
  });

  test('is true for a three-year-old check-in', () => {
    const { checkIns } = createStoresWithEntries(createCheckInFixture('2024-01-09'));

    expect(checkIns.isDateEditable('2024-01-09')).toBe(true);
  });
});
