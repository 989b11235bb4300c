import type { AppDriver } from './app-driver';

export const LONGEST_NAME = 'Alexandria Wilhelmina Featherstonehaugh '.repeat(2);
export const LONGEST_QUESTIONS = 'Could the afternoon dose be moved to the evening?\n'.repeat(20);

export async function fillVisitDetails(app: AppDriver, name: string, questions: string) {
  await app.pressButton(/^Name and questions/);
  await app.fillField('Your name', name);
  await app.fillField('Questions for this visit', questions);
}
