import { renderReportHtml } from './render-report-html';
import { US_LOCALE } from '../../../../dev/fakes/fake-locale-service';
import { createTestReport } from '../../../../tests/support/create-test-report';
import {
  createEntryFixture,
  DIZZINESS_ID,
  MIDODRINE,
} from '../../../../tests/support/entry-fixtures';
import { createRandomId } from '../../ids';
import { getPageSetup } from '../page-setup';

const PAGE_BREAK = '<div class="detail-pages">';

function renderHtml(entries, options) {
  return renderReportHtml(createTestReport(entries, options), getPageSetup(US_LOCALE));
}

function saveFortyMedications(stores) {
  for (let number = 1; number <= 40; number++) {
    stores.medications.saveItem({ ...MIDODRINE, id: createRandomId(), name: `Tablet ${number}` });
  }
}

test('escapes markup in a symptom name', () => {
  const html = renderHtml([createEntryFixture('symptom')], {
    arrange: (stores) =>
      stores.symptoms.saveItem({ id: DIZZINESS_ID, name: '<b>ache</b>', isArchived: false }),
  });

  expect(html).toContain('&lt;b&gt;ache&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('keeps a note that looks like a formula', () => {
  expect(renderHtml([createEntryFixture('note', { note: '=1+1' })], { hasNotes: true })).toContain(
    '>=1+1<',
  );
});

test('escapes the name in the page footer rule', () => {
  const html = renderHtml([], { patientName: '"Al" </style>' });

  expect(html).toContain('content: "\\22 Al\\22  \\3c /style> · Jan 1, 2027 – Jan 9, 2027"');
});

test.each([
  'Alex',
  'Is a tilt test useful?',
  'Largest rise',
  '<svg',
  'Dizziness',
  'Medications',
  'not medical advice',
])('has "%s" on the first page', (expectedText) => {
  const readings = [{ minute: 1, heartRate: 104, symptomIds: [] }];
  const entries = [createEntryFixture('symptom'), createEntryFixture('standingTest', { readings })];

  const [firstPage] = renderHtml(entries, {
    patientName: 'Alex',
    visitQuestions: 'Is a tilt test useful?',
  }).split(PAGE_BREAK);

  expect(firstPage).toContain(expectedText);
});

test('continues a table that exceeds the first page', () => {
  const [, detailPages] = renderHtml([], { arrange: saveFortyMedications }).split(PAGE_BREAK);

  expect(detailPages).toMatch(/Medications \(continued\).*Tablet 40/s);
});

test('has each row of a continued table once', () => {
  const html = renderHtml([], { arrange: saveFortyMedications });

  expect(html.match(/<th scope="row">Tablet \d+/g)).toHaveLength(40);
});

test('names the continued medications on the first page', () => {
  const [firstPage] = renderHtml([], { arrange: saveFortyMedications }).split(PAGE_BREAK);

  expect(firstPage).toMatch(/Continued after this page: .*, Tablet 40 2\.5 mg\./);
});

test('counts the continued medications whose names exceed two lines', () => {
  const html = renderHtml([createEntryFixture('standingTest')], { arrange: saveFortyMedications });

  expect(html).toMatch(/Continued after this page: .* and \d+ more\./);
});

test('joins questions that wrap to more than eight lines', () => {
  const visitQuestions = Array(5)
    .fill(`${'a'.repeat(150)}?`)
    .join('\n');

  expect(renderHtml([], { visitQuestions })).toContain('? • a');
});

test('joins more than eight questions into one paragraph', () => {
  expect(renderHtml([], { visitQuestions: '1\n2\n3\n4\n5\n6\n7\n8\n9' })).toContain('7 • 8 • 9');
});

test('has no second page without entries', () => {
  expect(renderHtml([])).not.toContain(PAGE_BREAK);
});

test('repeats the header of the daily table for each week', () => {
  const html = renderHtml([
    createEntryFixture('symptom', { occurredAt: '2027-01-01T08:00:00-08:00' }),
    createEntryFixture('symptom'),
  ]);

  expect(html.match(/Symptoms and events/g)).toHaveLength(2);
});
