import { render } from '@testing-library/react-native';

import { RedactingErrorBoundary } from './redacting-error-boundary';

function FailingScreen() {
  throw new RangeError('Invalid heart rate 143 bpm');
}

test('rethrows a rendering error with only its type as the message', async () => {
  const renderPromise = render(
    <RedactingErrorBoundary>
      <FailingScreen />
    </RedactingErrorBoundary>,
  );

  await expect(renderPromise).rejects.toThrow(/^RangeError$/);
});
