import { createTestReport } from '../../../tests/support/create-test-report';
import {
  createEntryFixture,
  DIZZINESS_ID,
  FATIGUE_ID,
  MIDODRINE,
} from '../../../tests/support/entry-fixtures';

const HEALTH_SOURCE = { source: 'health', sourceName: 'Apple Health' };

function createJanuaryEntry(day, kind, fields = {}) {
  return createEntryFixture(kind, { occurredAt: `2027-01-0${day}T08:00:00-08:00`, ...fields });
}

function findRows(report, topic) {
  return report.detailTables.find((table) => table.topic === topic).rows;
}

describe('days logged', () => {
  test('does not count a day that has only health imports', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'symptom'),
      createJanuaryEntry(2, 'vitals', { ...HEALTH_SOURCE, restingHeartRate: 64 }),
    ]);

    expect(report.loggedDaysText).toBe('Logged on 1 of 9 days');
  });

  test('counts a day whose only entry the options exclude', () => {
    const report = createTestReport([createJanuaryEntry(1, 'note')]);

    expect(report.loggedDaysText).toBe('Logged on 1 of 9 days');
  });
});

describe('symptoms', () => {
  test('states the days affected, the count, the average and the worst severity', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'symptom', { severity: 2 }),
      createJanuaryEntry(1, 'symptom', { severity: 4 }),
      createJanuaryEntry(7, 'symptom', { severity: 9 }),
    ]);

    expect(report.symptoms.rows[0].values).toEqual(['2 of 2', '3', '5', '9']);
  });

  test('averages a check-in rating of 0 without counting its day as affected', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'symptom', { severity: 6 }),
      createJanuaryEntry(2, 'dailyCheckIn', {
        symptomRatings: [{ symptomId: DIZZINESS_ID, severity: 0 }],
      }),
    ]);

    expect(report.symptoms.rows[0].values).toEqual(['1 of 2', '1', '3', '6']);
  });

  test('lists the symptom with the most days first', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'symptom', { severity: 9 }),
      createJanuaryEntry(2, 'symptom', { symptomId: FATIGUE_ID }),
      createJanuaryEntry(3, 'symptom', { symptomId: FATIGUE_ID }),
    ]);

    expect(report.symptoms.rows).toMatchObject([{ title: 'Fatigue' }, { title: 'Dizziness' }]);
  });

  test('ranks triggers by frequency', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'symptom', { triggerTags: ['Shower', 'Heat'] }),
      createJanuaryEntry(2, 'symptom', { triggerTags: ['Heat'] }),
    ]);

    expect(report.symptoms.rows[0].details).toBe('Heat (2), Shower (1)');
  });
});

describe('medications', () => {
  function listMedicationRows(doseFields, medicationFields = {}) {
    const entries = doseFields.map((fields, index) =>
      createJanuaryEntry(index + 1, 'medication', fields),
    );
    const saveMedication = (stores) =>
      stores.medications.saveItem({ ...MIDODRINE, ...medicationFields });
    return createTestReport(entries, { arrange: saveMedication }).medications.rows;
  }

  test('lists an active medication without doses', () => {
    expect(listMedicationRows([])).toMatchObject([
      { title: 'Midodrine 2.5 mg', details: 'No doses logged' },
    ]);
  });

  test('omits an archived medication without doses', () => {
    expect(listMedicationRows([], { isArchived: true })).toEqual([]);
  });

  test('lists an archived medication that was logged in the range', () => {
    expect(listMedicationRows([{}], { isArchived: true })).toMatchObject([
      { title: 'Midodrine 2.5 mg', details: 'No longer on the list' },
    ]);
  });

  test('counts taken, late and skipped doses', () => {
    const rows = listMedicationRows([{}, {}, { doseStatus: 'skipped' }]);

    expect(rows[0].values).toEqual(['2', '0', '1']);
  });

  test('dates each dose of a medication that changed', () => {
    const rows = listMedicationRows([{}, {}, { dose: '5 mg' }], { dose: '5 mg' });

    expect(rows[0].details).toBe('2.5 mg: Jan 1 – Jan 2\n5 mg: Jan 3');
  });

  test('counts doses that alternate instead of dating each change', () => {
    const rows = listMedicationRows([
      {},
      { dose: '5 mg' },
      {},
      { dose: '5 mg' },
      {},
      { dose: '5 mg' },
      {},
    ]);

    expect(rows[0].details).toBe('Dose varied: 2.5 mg (4), 5 mg (3)');
  });

  test('keeps the logged dose if the medication changed afterwards', () => {
    expect(listMedicationRows([{}], { dose: '10 mg' })).toMatchObject([
      { title: 'Midodrine 2.5 mg', details: 'Now 10 mg' },
    ]);
  });
});

describe('standing tests', () => {
  const READING = { minute: 3, heartRate: 104, systolic: 100, diastolic: 72, symptomIds: [] };

  function buildTest(fields) {
    return createTestReport([createJanuaryEntry(1, 'standingTest', fields)]).standingTests[0];
  }

  test('lists the lying reading and every standing reading', () => {
    const { readings } = buildTest({ readings: [{ ...READING, symptomIds: [DIZZINESS_ID] }] });

    expect(readings.rows).toEqual([
      { title: 'Lying', values: ['70', '', '', ''], details: '' },
      { title: '3 min', values: ['104', '+34', '100/72', '28'], details: 'Dizziness' },
    ]);
  });

  test('states the context of a test', () => {
    const { contextText } = buildTest({ stance: 'wall', hasCompression: true });

    expect(contextText).toBe('Incomplete · Leaning on a wall · Compression worn');
  });

  test('states the actual time of a late reading', () => {
    const { readings } = buildTest({ readings: [{ ...READING, elapsedSeconds: 250 }] });

    expect(readings.rows[1].details).toBe('Entered at 4:10');
  });

  test('moves a long list of symptoms from a reading to a finding', () => {
    const readings = [{ ...READING, symptomIds: [DIZZINESS_ID, FATIGUE_ID] }];
    function renameSymptoms({ symptoms }) {
      symptoms.saveItem({
        id: DIZZINESS_ID,
        name: 'Burning pain in both hands and feet',
        isArchived: false,
      });
      symptoms.saveItem({
        id: FATIGUE_ID,
        name: 'Pressure at the back of the head',
        isArchived: false,
      });
    }

    const [standingTest] = createTestReport([createJanuaryEntry(1, 'standingTest', { readings })], {
      arrange: renameSymptoms,
    }).standingTests;

    expect(standingTest.readings.rows[1].details).toBe('2 symptoms');
    expect(standingTest.findings.at(-1).title).toBe(
      'Burning pain in both hands and feet, Pressure at the back of the head',
    );
  });

  test('puts the latest test first', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'standingTest'),
      createJanuaryEntry(5, 'standingTest', { readings: [READING] }),
    ]);

    expect(report.standingTests).toMatchObject([
      { resultText: 'Maximum rise +34 bpm' },
      { resultText: 'No standing readings' },
    ]);
  });
});

describe('key figures', () => {
  test('has none without data', () => {
    expect(createTestReport([]).keyFigures).toEqual([]);
  });

  test('averages sodium over the days that have it, with its salt equivalent', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'intake', { sodiumMg: 1200 }),
      createJanuaryEntry(1, 'intake', { sodiumMg: 800 }),
      createJanuaryEntry(2, 'symptom'),
      createJanuaryEntry(3, 'intake', { sodiumMg: 4000 }),
    ]);

    expect(report.keyFigures).toEqual([
      {
        title: 'Sodium a day',
        value: '3000',
        unit: 'mg',
        captionLines: ['2-day average', 'equals 7.5 g salt'],
      },
    ]);
  });

  test('excludes the unfinished current day from the fluid average', () => {
    const report = createTestReport([
      createJanuaryEntry(7, 'intake', { fluidMl: 2000 }),
      createJanuaryEntry(8, 'intake', { fluidMl: 3000 }),
      createJanuaryEntry(9, 'intake', { fluidMl: 250 }),
    ]);

    expect(report.keyFigures).toMatchObject([{ value: '2500', captionLines: ['2-day average'] }]);
  });

  test('states fluid in the unit of the settings', () => {
    const report = createTestReport([createJanuaryEntry(1, 'intake', { fluidMl: 2957 })], {
      arrange: (stores) => stores.settings.updateSettings({ fluidUnit: 'oz' }),
    });

    expect(report.keyFigures).toMatchObject([{ value: '100', unit: 'oz' }]);
  });

  test('states that an earlier standing test ended in a faint', () => {
    const readings = [{ minute: 1, heartRate: 104, symptomIds: [] }];

    const report = createTestReport([
      createJanuaryEntry(1, 'standingTest', { stopReason: 'syncope' }),
      createJanuaryEntry(5, 'standingTest', { readings }),
    ]);

    expect(report.keyFigures).toMatchObject([
      { value: '+34', captionLines: ['2 standing tests', 'fainted in 1'] },
    ]);
  });

  test('compares the average standing pulse with the lying one', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'vitals', { heartRate: 100, position: 'standing' }),
      createJanuaryEntry(2, 'vitals', { heartRate: 110, position: 'standing' }),
      createJanuaryEntry(3, 'vitals', { heartRate: 68, position: 'lying' }),
    ]);

    expect(report.keyFigures).toMatchObject([
      { value: '105', captionLines: ['average', 'lying: 68 bpm'] },
    ]);
  });

  test('counts episodes by type, faints first', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'episode'),
      createJanuaryEntry(2, 'episode'),
      createJanuaryEntry(3, 'episode', { episodeType: 'syncope' }),
    ]);

    expect(report.keyFigures).toMatchObject([
      { value: '3', captionLines: ['1 faint', '2 near-faints'] },
    ]);
  });
});

describe('detail tables', () => {
  test('averages heart rate and blood pressure by position', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'vitals', {
        heartRate: 100,
        systolic: 100,
        diastolic: 70,
        position: 'standing',
      }),
      createJanuaryEntry(2, 'vitals', { heartRate: 110, position: 'standing' }),
      createJanuaryEntry(3, 'vitals', { heartRate: 80 }),
    ]);

    expect(findRows(report, 'positions')).toMatchObject([
      { title: 'Standing', values: ['105', '100/70', '2'] },
      { title: 'No position noted', values: ['80', '', '1'] },
    ]);
  });

  test('lists the dates of crash days', () => {
    const report = createTestReport([
      createJanuaryEntry(2, 'dailyCheckIn', { hasPostExertionalMalaise: true }),
      createJanuaryEntry(3, 'dailyCheckIn'),
      createJanuaryEntry(4, 'dailyCheckIn', { hasPostExertionalMalaise: true }),
    ]);

    expect(findRows(report, 'episodes')).toMatchObject([
      { title: 'Crash days', details: 'Jan 2, Jan 4' },
    ]);
  });

  test('keeps the two HRV methods apart', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'vitals', { ...HEALTH_SOURCE, hrv: 42, hrvMethod: 'sdnn' }),
      createJanuaryEntry(1, 'vitals', { ...HEALTH_SOURCE, hrv: 20, hrvMethod: 'rmssd' }),
    ]);

    expect(findRows(report, 'importedVitals')).toMatchObject([
      { title: 'HRV (SDNN)', values: ['42', '42', '42', '1'] },
      { title: 'HRV (RMSSD)', values: ['20', '20', '20', '1'] },
    ]);
  });
});

describe('daily summaries', () => {
  test('states the worst rating of each symptom', () => {
    const report = createTestReport([
      createJanuaryEntry(1, 'symptom', { severity: 3 }),
      createJanuaryEntry(1, 'symptom', { severity: 7 }),
    ]);

    expect(report.weeks[0].rows[0].details).toBe('Dizziness 7/10');
  });

  test('shows an unlogged day without zeros', () => {
    const report = createTestReport([createJanuaryEntry(1, 'intake', { fluidMl: 250 })]);

    expect(report.weeks[0].rows[1]).toMatchObject({
      values: ['', '', '', '', ''],
      details: 'Nothing logged',
    });
  });
});
