import { createTrailingRange, listDatesInRange } from '../../src/domain/time/local-date';
import { parseCsvRecords } from '../support/create-test-report';
import { createEntryFixture, TODAY } from '../support/entry-fixtures';
import { renderApp } from '../support/render-app';
import { pressButton, selectRadio } from '../support/user-actions';

async function exportSevenOfTenDays() {
  const entries = listDatesInRange(createTrailingRange(TODAY, 10)).map((date) =>
    createEntryFixture('symptom', { occurredAt: `${date}T08:00:00-08:00` }),
  );
  const app = await renderApp({ entries });
  await pressButton('Report');
  await selectRadio('7 days');
  await pressButton(/^Text and CSV/);
  return app.services.fileSharing.sheetFiles;
}

describe('check 10: report export', () => {
  test('sends a text file and a CSV file, each with the disclaimer, to one share sheet', async () => {
    const files = await exportSevenOfTenDays();

    const content = expect.stringContaining('This report is not medical advice');
    expect(files).toEqual([
      { name: 'symptom-report-2027-01-03-to-2027-01-09.txt', mimeType: 'text/plain', content },
      { name: 'symptom-report-2027-01-03-to-2027-01-09.csv', mimeType: 'text/csv', content },
    ]);
  });

  test('names only the last 7 days in the text', async () => {
    const [textFile] = await exportSevenOfTenDays();

    expect(new Set(textFile.content.match(/(Dec|Jan) \d+/g))).toEqual(
      new Set(['Jan 3', 'Jan 4', 'Jan 5', 'Jan 6', 'Jan 7', 'Jan 8', 'Jan 9']),
    );
  });

  test('has rows for only the last 7 days in the CSV', async () => {
    const [, csvFile] = await exportSevenOfTenDays();

    const observations = parseCsvRecords(csvFile.content).slice(0, -1);
    expect(observations.map((record) => record.Date)).toEqual([
      '2027-01-03',
      '2027-01-04',
      '2027-01-05',
      '2027-01-06',
      '2027-01-07',
      '2027-01-08',
      '2027-01-09',
    ]);
  });
});
