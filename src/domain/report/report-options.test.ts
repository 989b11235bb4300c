import { parseVisitDetails } from './report-options';

test('trims the name and the questions', () => {
  const result = parseVisitDetails({ patientName: ' Alex ', visitQuestions: 'Why?\n' });

  expect(result.output).toEqual({ patientName: 'Alex', visitQuestions: 'Why?' });
});

test('rejects questions over the length limit', () => {
  const result = parseVisitDetails({ patientName: '', visitQuestions: 'a'.repeat(1001) });

  expect(result.errors).toEqual({
    visitQuestions: 'A list of questions can have up to 1000 characters. This one has 1001.',
  });
});
