import { defineScreenState } from '../support/define-screen-state';

const EMPTY_JOURNAL = { sampleDayCount: 0 };
const SAMPLE_JOURNAL = { sampleDayCount: 7 };

defineScreenState('form-symptom', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Symptom');
  await app.selectRadio('Dizziness');
  await app.selectRadio(/^6 of 10/);
  await app.toggleCheckbox('Heat');
});

defineScreenState('form-symptom-errors', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Symptom');
  await app.pressButton('Save');
});

defineScreenState('form-new-symptom', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Symptom');
  await app.pressButton('Add a symptom');
  await app.fillField('Name', 'nausea');
  await app.pressButton('Add');
});

defineScreenState('form-vitals-error', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Vitals');
  await app.fillField(/^Heart rate/, '112');
  await app.fillField(/^Systolic/, '80');
  await app.fillField(/^Diastolic/, '90');
  await app.selectRadio('Standing');
  await app.pressButton('Save');
});

defineScreenState('form-medication-empty', EMPTY_JOURNAL, (app) => app.pressButton('Medication'));

defineScreenState('form-medication', SAMPLE_JOURNAL, async (app) => {
  await app.pressButton('Medication');
  await app.selectRadio(/^Midodrine/);
});

defineScreenState('form-intake', SAMPLE_JOURNAL, (app) => app.pressButton('Salt/Fluid'));
defineScreenState('form-exercise', SAMPLE_JOURNAL, (app) => app.pressButton('Exercise'));
defineScreenState('form-edit-entry', SAMPLE_JOURNAL, (app) =>
  app.pressButton(/^Electrolyte drink/),
);

defineScreenState('form-mood-with-time', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Mood');
  await app.selectRadio('4 of 5, Good');
  await app.pressButton('Now, change time');
});

defineScreenState('form-note-save-failure', EMPTY_JOURNAL, async (app) => {
  await app.useDevPanel((panel) => panel.getByLabel('Disk is full').check());
  await app.pressButton('Note');
  await app.fillField(/^What would you like/, 'Ask about compression garments.');
  await app.pressButton('Save');
});

defineScreenState('today-longest-text', EMPTY_JOURNAL, async (app) => {
  await app.pressButton('Symptom');
  await app.pressButton('Add a symptom');
  await app.fillField('Name', 'Coat-hanger pain in neck and shoulders x');
  await app.pressButton('Add');
  await app.selectRadio(/^10 of 10/);
  await app.pressButton('Duration and note');
  await app.fillField('Note', 'It began after lunch. '.repeat(45));
  await app.pressButton('Save');
});
