import { createEpisodeFormValues, parseEpisodeForm } from './episode-form';
import { US_LOCALE } from '../../../dev/fakes/fake-locale-service';

function parseValues(values) {
  return parseEpisodeForm(
    { ...createEpisodeFormValues(undefined, US_LOCALE), ...values },
    US_LOCALE,
  );
}

test('requires the episode type', () => {
  expect(parseValues({}).errors).toEqual({ episodeType: 'Choose what happened.' });
});

test('leaves unanswered optional fields undefined', () => {
  expect(parseValues({ episodeType: 'syncope' }).output).toEqual({
    kind: 'episode',
    episodeType: 'syncope',
    triggerTags: [],
  });
});

test.each([
  ['peakHeartRate', '251', 'Peak heart rate must be between 25 and 250 bpm.'],
  ['peakHeartRate', '140.5', 'Peak heart rate must be a whole number.'],
  ['durationMinutes', '0', 'Duration must be between 1 and 1440 min.'],
])('rejects %s "%s"', (fieldName, text, expectedError) => {
  const result = parseValues({ episodeType: 'tachycardia', [fieldName]: text });

  expect(result.errors).toEqual({ [fieldName]: expectedError });
});
