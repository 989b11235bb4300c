import { BEARABLE_HEADER, parseCsvLines } from '../../../tests/support/import-fixtures';

function parseDay(...rows: string[]) {
  return parseCsvLines([BEARABLE_HEADER, ...rows.map((row) => `3rd Feb 2026,${row}`)]);
}

test('strips only the last parenthesis from a symptom name', () => {
  const { entries, symptoms } = parseCsvLines([
    'date,weekday,time of day,category,rating/amount,detail,notes',
    '"3rd Feb 2026","Tuesday","am","Symptom","2","Back (lower) pain (Moderate)",""',
  ]);

  expect(symptoms).toMatchObject([{ name: 'Back (lower) pain' }]);
  expect(entries).toMatchObject([{ kind: 'symptom', symptomId: symptoms[0].id }]);
});

test('prefers the "date formatted" column', () => {
  const { entries } = parseCsvLines([
    `date formatted,${BEARABLE_HEADER}`,
    '2026-02-03,3 lutego 2026,am,Energy,3,,',
  ]);

  expect(entries).toMatchObject([{ occurredAt: '2026-02-03T09:00:00-08:00' }]);
});

test.each([
  ['8:05', '08:05'],
  ['pre', '03:00'],
  ['AM', '09:00'],
  ['mid', '15:00'],
  ['pm', '21:00'],
  ['all day', '12:00'],
  ['', '12:00'],
])('reads the time of day "%s" as %s', (timeOfDay, time) => {
  expect(parseDay(`${timeOfDay},Energy,3,,`).entries).toMatchObject([
    { occurredAt: `2026-02-03T${time}:00-08:00` },
  ]);
});

test.each([
  ['Symptom,0,Nausea (None)', { severity: 0 }],
  ['Symptom,1,Nausea (Mild)', { severity: 3 }],
  ['Symptom,2,Nausea (Moderate)', { severity: 5 }],
  ['Symptom,3,Nausea (Severe)', { severity: 8 }],
  ['Symptom,4,Nausea (Unbearable)', { severity: 10 }],
  ['Mood,1,', { mood: 1 }],
  ['Mood,6,Calm', { mood: 3, note: 'Calm' }],
  ['Mood,10,', { mood: 5 }],
  ['Energy,4,', { energy: 4 }],
  ['Sleep quality,1,', { kind: 'dailyCheckIn', sleepQuality: 0 }],
  ['Sleep quality,5,', { kind: 'dailyCheckIn', sleepQuality: 3 }],
  ['Meds/Supplements,2.5,Midodrine (mg)', { dose: '2.5 mg', doseStatus: 'taken' }],
  ['Meds/Supplements,1.0,Salt tablet', { dose: '1' }],
  ['Meds/Supplements,2,Vitamin C (500 mg)', { dose: '2 × 500 mg' }],
  ['Factors,,Heat | Caffeine', { kind: 'dailyCheckIn', triggerTags: ['Heat', 'Caffeine'] }],
  ['Lifestyle,,☕ Caffeine - Little | 💣 Stress - None', { triggerTags: ['Caffeine - Little'] }],
  ['Personal care,,🧖‍♀️ Shower | Étirements', { triggerTags: ['Shower', 'Étirements'] }],
])('converts %s', (cells, expectedFields) => {
  expect(parseDay(`am,${cells},`).entries).toMatchObject([expectedFields]);
});

test('reads a period day, whose time of day is the cycle day, as a trigger', () => {
  expect(parseDay('Day 2,Period,Period,,').entries).toMatchObject([{ triggerTags: ['Period'] }]);
});

test('gives a check-in the time noon, whatever the slot of its first row', () => {
  expect(parseDay('pre,Factors,,Heat,').entries).toMatchObject([
    { occurredAt: '2026-02-03T12:00:00-08:00' },
  ]);
});

test('keeps an equal mood and energy at the same time as two entries', () => {
  expect(parseDay('am,Mood,1,,', 'am,Energy,1,,').entries).toMatchObject([
    { mood: 1 },
    { energy: 1 },
  ]);
});

test('lists a medication once for all of its doses', () => {
  const { medications } = parseDay(
    'am,Meds/Supplements,5,Midodrine (mg),',
    'pm,Meds/Supplements,2.5,midodrine (mg),',
  );

  expect(medications).toMatchObject([{ name: 'Midodrine' }]);
});

test.each([
  ['Gratitudes,,Sunshine', 'This kind of data isn’t imported'],
  ['Meds/Supplements,0,Midodrine (mg)', 'Amount is 0'],
  ['Lifestyle,,💣 Stress - None', 'Nothing recorded that day'],
  ['Lifestyle,,Stress – none', 'Nothing recorded that day'],
  ['Period,Luteal,', 'This kind of data isn’t imported'],
  ['Mood,11,', 'Mood isn’t a whole number from 1 to 10'],
])('skips %s', (cells, reason) => {
  expect(parseDay(`am,${cells},`)).toMatchObject({ entries: [], skippedRows: [{ reason }] });
});

describe('number separators', () => {
  function parseAmount(amountText: string, delimiter: string, locale: string) {
    const cells = ['2026-02-03', 'am', 'Meds/Supplements', `"${amountText}"`, 'Salt (mg)'];
    return parseCsvLines([BEARABLE_HEADER.replaceAll(',', delimiter), cells.join(delimiter)], {
      locale,
    });
  }

  test.each([
    ['2,5', ';', 'en-US', '2.5 mg'],
    ['1,500', ',', 'en-US', '1500 mg'],
    ['1.500', ';', 'de-DE', '1500 mg'],
    ['1.125', ',', 'de-DE', '1.125 mg'],
  ])('reads %s with delimiter "%s" in %s as %s', (amountText, delimiter, locale, dose) => {
    expect(parseAmount(amountText, delimiter, locale).entries).toMatchObject([{ dose }]);
  });

  test('skips an amount on which the delimiter and the locale disagree', () => {
    expect(parseAmount('1.500', ';', 'en-US').skippedRows).toEqual([
      { rowNumber: 2, reason: 'Amount could be read two ways', cellText: '1.500' },
    ]);
  });
});
