import { defineScreenState } from '../support/define-screen-state';

defineScreenState('error-boundary', { sampleDayCount: 7 }, async (app) => {
  app.expectedErrorPattern = /Failed to read key/;
  await app.useDevPanel((panel) => panel.getByLabel('Reads fail', { exact: true }).check());
  await app.openTab('History');
  await app.getText('Something went wrong').waitFor();
});
