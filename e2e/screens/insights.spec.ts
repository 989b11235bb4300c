import { getEntryDate } from '../../src/domain/entries/entry';
import { groupItems } from '../../src/domain/lists/group-items';
import { DEFAULT_SYMPTOMS } from '../../src/domain/symptoms/symptom';
import { DIZZINESS_ID } from '../../tests/support/entry-fixtures';
import {
  createDailyEntries,
  createIdenticalDays,
  createRandomValues,
} from '../../tests/support/insights-fixtures';
import type { AppDriver } from '../support/app-driver';
import { defineScreenState } from '../support/define-screen-state';
import { restartWithStoredValues } from '../support/restart-with-stored-values';

const EMPTY_JOURNAL = { path: '/insights', sampleDayCount: 0 };
const SAMPLE_JOURNAL = { path: '/insights', sampleDayCount: 90 };
const TRENDS = { path: '/trends', sampleDayCount: 0 };

const LONGEST_SYMPTOM_NAME = 'Lightheadedness after standing up slowly';
const LONGEST_TRIGGER = 'Standing in line at the pharmacy counter';
const TRIGGER_VALUES = createRandomValues(1, 1);
const NOISE_VALUES = createRandomValues(2, 3);

async function restartWithEntries(app: AppDriver, entries, otherValues = {}) {
  const partitions = groupItems(entries, (entry) => `entries/${getEntryDate(entry)}`);
  await restartWithStoredValues(app, '/insights', {
    ...Object.fromEntries(partitions),
    ...otherValues,
  });
  await app.getText('This week and last').waitFor();
}

defineScreenState('insights-empty', EMPTY_JOURNAL, (app) =>
  app.getText('At least 30 more days needed').waitFor(),
);

defineScreenState('insights-first-week', { ...SAMPLE_JOURNAL, sampleDayCount: 5 }, (app) =>
  app.getText('At least 26 more days needed').waitFor(),
);

defineScreenState('insights-patterns', SAMPLE_JOURNAL, (app) =>
  app.getText('Fatigue was higher 2 days after unpaced exercise').waitFor(),
);

defineScreenState('insights-no-pattern', EMPTY_JOURNAL, (app) =>
  restartWithEntries(
    app,
    createDailyEntries('dailyCheckIn', 90, (dayIndex) => ({
      symptomRatings: [{ symptomId: DIZZINESS_ID, severity: 3 + NOISE_VALUES[dayIndex] }],
      sleepQuality: NOISE_VALUES.at(-dayIndex),
      mentalEffort: 3 * TRIGGER_VALUES.at(-dayIndex),
      triggerTags: TRIGGER_VALUES[dayIndex] ? ['Heat'] : [],
    })),
  ),
);

defineScreenState('insights-days-too-alike', EMPTY_JOURNAL, (app) =>
  restartWithEntries(app, createIdenticalDays(40)),
);

defineScreenState('insights-symptoms-only', EMPTY_JOURNAL, (app) =>
  restartWithEntries(app, createDailyEntries('symptom', 40)),
);

defineScreenState('insights-longest-text', EMPTY_JOURNAL, (app) =>
  restartWithEntries(
    app,
    [
      ...createDailyEntries('symptom', 90, (dayIndex) => ({
        severity: 2 + 4 * TRIGGER_VALUES[dayIndex] + NOISE_VALUES[dayIndex],
        triggerTags: [LONGEST_TRIGGER],
      })),
      ...createDailyEntries('dailyCheckIn', 90, (dayIndex) => ({
        triggerTags: TRIGGER_VALUES[dayIndex] ? [LONGEST_TRIGGER] : [],
        hasPostExertionalMalaise: TRIGGER_VALUES[dayIndex - 1] === 1 && NOISE_VALUES[dayIndex] > 0,
      })),
    ],
    { symptoms: [{ ...DEFAULT_SYMPTOMS[0], name: LONGEST_SYMPTOM_NAME }] },
  ),
);

defineScreenState('insights-loading', TRENDS, async (app) => {
  await app.getControl('button', /^Insights/).waitFor();
  // The analysis waits for a zero-delay timer, which now never fires. axe uses such timers too.
  await app.page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs) => (delayMs === 0 ? 0 : startTimer(handler, delayMs));
    window.restoreTimers = () => (window.setTimeout = startTimer);
  });
  await app.pressButton(/^Insights/);
  await app.getText('Looking through your journal…').waitFor();
  await app.page.evaluate(() => void window.restoreTimers());
});

defineScreenState('insights-error', TRENDS, async (app) => {
  await app.useDevPanel((panel) => panel.getByLabel('Reads fail', { exact: true }).check());
  await app.pressButton(/^Insights/);
  await app.getControl('button', 'Try again').waitFor();
});

defineScreenState('insights-days', SAMPLE_JOURNAL, (app) =>
  app.pressButton(/^See the days, Dizziness/),
);

defineScreenState('insights-day-entries', SAMPLE_JOURNAL, async (app) => {
  await app.pressButton(/^See the days, Fatigue .* unpaced exercise/);
  await app.pressButton(/Fatigue \d+ of 10, \d+ entries/);
});

defineScreenState(
  'insights-days-removed-pattern',
  { ...EMPTY_JOURNAL, path: '/insights/days?patternId=unknown' },
  (app) => app.getText('This pattern no longer shows').waitFor(),
);

defineScreenState('insights-compared', SAMPLE_JOURNAL, (app) =>
  app.pressButton(/^No clear pattern yet/),
);
defineScreenState('insights-compared-empty', { ...EMPTY_JOURNAL, path: '/insights/compared' });
defineScreenState('insights-method', { ...EMPTY_JOURNAL, path: '/insights/method' });
