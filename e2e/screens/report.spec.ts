import type { AppDriver } from '../support/app-driver';
import { defineScreenState } from '../support/define-screen-state';
import { fillVisitDetails, LONGEST_NAME, LONGEST_QUESTIONS } from '../support/report-actions';

const SAMPLE_REPORT = { sampleDayCount: 90, path: '/report' };
const EMPTY_REPORT = { sampleDayCount: 0, path: '/report' };

async function scrollToHeading(app: AppDriver, name: string) {
  await app.getControl('heading', name).evaluate((heading) => heading.scrollIntoView());
}

defineScreenState('report', SAMPLE_REPORT);
defineScreenState('report-empty', EMPTY_REPORT);
defineScreenState('report-one-day', { sampleDayCount: 1, path: '/report' }, (app) =>
  app.selectRadio('7 days'),
);
defineScreenState('report-custom-range', EMPTY_REPORT, (app) => app.selectRadio('Custom'));
defineScreenState('report-share-sheet', EMPTY_REPORT, (app) => app.pressButton(/^Text and CSV/));
defineScreenState('report-visit-details', EMPTY_REPORT, (app) =>
  app.pressButton(/^Name and questions/),
);

defineScreenState('report-range-too-long', EMPTY_REPORT, async (app) => {
  await app.selectRadio('Custom');
  await app.page.getByLabel('From', { exact: true }).fill('2026-09-01');
});

defineScreenState('report-visit-details-error', EMPTY_REPORT, async (app) => {
  await fillVisitDetails(app, `${LONGEST_NAME} Junior`, '');
  await app.pressButton('Save');
});

defineScreenState('report-longest-text', EMPTY_REPORT, async (app) => {
  await fillVisitDetails(app, LONGEST_NAME, LONGEST_QUESTIONS);
  await app.pressButton('Save');
});

defineScreenState('report-all-options', SAMPLE_REPORT, async (app) => {
  await app.toggleCheckbox('Notes');
  await app.toggleCheckbox('Mood and energy');
  await app.toggleCheckbox('Patterns');
  await scrollToHeading(app, 'Activity, mood and energy');
});

defineScreenState('report-charts', SAMPLE_REPORT, async (app) => {
  await app.pressButton(/charts in the PDF$/);
  await scrollToHeading(app, 'Charts');
});

defineScreenState('report-day-entries', SAMPLE_REPORT, async (app) => {
  await app.pressButton('Jan 8 – Jan 9');
  await app.pressButton(/^Sat, Jan 9/);
  await scrollToHeading(app, 'Daily summaries');
});

defineScreenState('report-share-failure', EMPTY_REPORT, async (app) => {
  await app.useDevPanel((panel) => panel.getByLabel('Exporting a file fails').check());
  await app.pressButton(/^PDF/);
});

defineScreenState('report-loading', { sampleDayCount: 0 }, async (app) => {
  // The report is computed after an animation frame.
  await app.page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await app.pressButton('Report');
});
