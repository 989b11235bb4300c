import { buildPatternTable } from './pattern-section';
import { DEFAULT_REPORT_OPTIONS } from './report-options';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';

const GROUP = { label: 'Other days', dates: ['2027-01-01'], meanText: '3.0', unitText: '/5' };
const PATTERN_SOURCE = {
  range: { startDate: '2026-10-11', endDate: '2027-01-08' },
  patterns: [
    {
      outcomeKind: 'symptom',
      sentence: 'Fatigue was higher',
      exposedGroup: GROUP,
      unexposedGroup: GROUP,
    },
    {
      outcomeKind: 'energy',
      sentence: 'Energy was lower',
      exposedGroup: GROUP,
      unexposedGroup: GROUP,
    },
  ],
};

test.each([
  [false, ['Fatigue was higher']],
  [true, ['Fatigue was higher', 'Energy was lower']],
])('with hasMood %s, lists %j', (hasMood, expectedTitles) => {
  const table = buildPatternTable(
    PATTERN_SOURCE,
    { ...DEFAULT_REPORT_OPTIONS, hasMood },
    US_LOCALE,
  );

  expect(table.rows.map(({ title }) => title)).toEqual(expectedTitles);
});
