import {
  createCheckInFixture,
  createNumberedSymptoms,
  createSymptomFixture,
} from '../../tests/support/check-in-fixtures';
import { defineScreenState } from '../support/define-screen-state';
import { restartWithStoredValues } from '../support/restart-with-stored-values';

const EMPTY_JOURNAL = { sampleDayCount: 0 };
const FIRST_CHECK_IN = { ...EMPTY_JOURNAL, path: '/check-in' };
const REPEATED_CHECK_IN = { sampleDayCount: 30, path: '/check-in' };

defineScreenState('check-in-first', FIRST_CHECK_IN);
defineScreenState('check-in-empty-error', FIRST_CHECK_IN, (app) => app.pressButton('Save'));
defineScreenState('check-in-copied', REPEATED_CHECK_IN, (app) =>
  app.pressButton('Same as last time'),
);
defineScreenState('check-in-dates', REPEATED_CHECK_IN, (app) => app.pressButton(/change day$/));
defineScreenState('check-in-unavailable', { ...EMPTY_JOURNAL, path: '/check-in?date=2026-01-01' });

defineScreenState('check-in-done', FIRST_CHECK_IN, async (app) => {
  await app.pressButton('No symptoms');
  await app.pressButton('Save');
});

defineScreenState('check-in-save-failed', FIRST_CHECK_IN, async (app) => {
  await app.useDevPanel((panel) => panel.getByLabel('Disk is full').check());
  await app.pressButton('No symptoms');
  await app.pressButton('Save');
});

defineScreenState('check-in-no-symptoms', EMPTY_JOURNAL, (app) =>
  restartWithStoredValues(app, '/check-in', { symptoms: [] }),
);

defineScreenState('check-in-30-symptoms', EMPTY_JOURNAL, async (app) => {
  await restartWithStoredValues(app, '/check-in', {
    symptoms: [
      createSymptomFixture('Coat-hanger pain in neck, both shoulders'),
      ...createNumberedSymptoms(29),
    ],
  });
  await app.selectRadio(/^10 of 10, Coat-hanger/);
});

defineScreenState('check-in-imported', EMPTY_JOURNAL, (app) =>
  restartWithStoredValues(app, '/check-in?date=2026-03-04', {
    symptoms: [createSymptomFixture('Fatigue'), createSymptomFixture('Nausea', true)],
    'entries/2026-03-04': [
      createCheckInFixture(
        '2026-03-04',
        { Fatigue: 7, Nausea: 2 },
        {
          source: 'import',
          sourceName: 'Visible',
          hasPostExertionalMalaise: true,
          physicalEffort: 3,
          sleepQuality: 1,
          uprightHours: 2,
          triggerTags: ['Heat'],
          note: 'Two days after the clinic visit.',
        },
      ),
    ],
  }),
);

defineScreenState('episode-new', EMPTY_JOURNAL, (app) => app.pressButton('Episode'));

defineScreenState('episode-syncope', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Episode');
  await app.selectRadio('Faint');
});

defineScreenState('episode-errors', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Episode');
  await app.pressButton('Heart rate, duration and note');
  await app.fillField('Peak heart rate, bpm', '400');
  await app.pressButton('Save');
});
