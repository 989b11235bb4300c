import { defineScreenState } from '../support/define-screen-state';

const EMPTY_JOURNAL = { sampleDayCount: 0 };
const SAMPLE_JOURNAL = { sampleDayCount: 30 };

defineScreenState('onboarding-notice', {});
defineScreenState('not-found', { ...EMPTY_JOURNAL, path: '/unknown' });
defineScreenState('launch-newer-version', EMPTY_JOURNAL, (app) =>
  app.restartFromDevPanel('Newer version'),
);

defineScreenState('today-empty', EMPTY_JOURNAL);
defineScreenState('today-many-entries', SAMPLE_JOURNAL);
defineScreenState('today-one-entry', EMPTY_JOURNAL, (app) => app.pressButton(/^250 ml, add/));
defineScreenState('today-corrupt-data', EMPTY_JOURNAL, (app) =>
  app.restartFromDevPanel('Corrupt today'),
);

defineScreenState('history-empty', { ...EMPTY_JOURNAL, path: '/history' });
defineScreenState('history-many-entries', { ...SAMPLE_JOURNAL, path: '/history' });
defineScreenState('history-kind-filter', { ...SAMPLE_JOURNAL, path: '/history' }, (app) =>
  app.pressButton(/^All kinds/),
);
defineScreenState('history-date-filter', { ...SAMPLE_JOURNAL, path: '/history' }, (app) =>
  app.pressButton(/^Any date/),
);

defineScreenState('history-filtered', { ...SAMPLE_JOURNAL, path: '/history' }, async (app) => {
  await app.pressButton('Symptom, filter by symptom');
  await app.selectRadio('Headache');
});

defineScreenState('history-no-match', { ...SAMPLE_JOURNAL, path: '/history' }, async (app) => {
  await app.pressButton('Search');
  await app.fillField('Search entries', 'migraine');
  await app.getText('No entries match').waitFor();
});

defineScreenState('history-undo', { ...SAMPLE_JOURNAL, path: '/history' }, async (app) => {
  await app.pressButton(/^Midodrine/);
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
});
