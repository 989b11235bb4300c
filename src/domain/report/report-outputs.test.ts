import { renderReportCsv } from './csv/render-report-csv';
import { getPageSetup } from './page-setup';
import { renderReportHtml } from './pdf/render-report-html';
import { renderReportText } from './render-report-text';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';
import { createTestReport } from '../../../tests/support/create-test-report';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';

const NOTE_ENTRIES = [
  createEntryFixture('note', { note: 'Private thought' }),
  createEntryFixture('symptom', { note: 'Private remark' }),
];
const MOOD_ENTRY = createEntryFixture('mood', { mood: 2, energy: 1, note: 'Private mood' });

describe.each([
  ['text', renderReportText, 'Mood 2/5'],
  ['CSV', renderReportCsv, ',Mood,'],
  ['HTML', (report) => renderReportHtml(report, getPageSetup(US_LOCALE)), 'Mood 2/5'],
])('%s output', (_format, renderReport, expectedMoodText) => {
  test('has the disclaimer even without entries', () => {
    expect(renderReport(createTestReport([]))).toContain('not medical advice');
  });

  test('has no note by default', () => {
    expect(renderReport(createTestReport(NOTE_ENTRIES))).not.toContain('Private');
  });

  test.each(['Private thought', 'Private remark'])('has "%s" if notes are included', (note) => {
    expect(renderReport(createTestReport(NOTE_ENTRIES, { hasNotes: true }))).toContain(note);
  });

  test('is unaffected by a mood entry while mood is excluded', () => {
    const output = renderReport(
      createTestReport([...NOTE_ENTRIES, MOOD_ENTRY], { hasNotes: true }),
    );

    expect(output).toBe(renderReport(createTestReport(NOTE_ENTRIES, { hasNotes: true })));
  });

  test('has the mood entry if mood is included', () => {
    expect(renderReport(createTestReport([MOOD_ENTRY], { hasMood: true }))).toContain(
      expectedMoodText,
    );
  });
});

test('the text labels each value of a row', () => {
  const report = createTestReport([createEntryFixture('symptom', { triggerTags: ['Heat'] })]);

  expect(renderReportText(report)).toContain(
    'SYMPTOMS\n- Dizziness\n  Days affected 1 of 1 · Count 1 · Average 6/10 · Worst 6/10\n  Top triggers: Heat (1)\n',
  );
});

test('the text states the unit of a measure before its values', () => {
  const report = createTestReport([createEntryFixture('vitals', { hrv: 42, hrvMethod: 'sdnn' })]);

  expect(renderReportText(report)).toContain('- HRV (SDNN) · ms\n  Average 42 · Min 42 · Max 42');
});
