import { speak, stop } from 'expo-speech';

import { nativeSpeechService } from './native-speech-service';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function getSpeechOptions() {
  return jest.mocked(speak).mock.lastCall[1];
}

test('speaks English outside the app’s audio session', () => {
  void nativeSpeechService.speakText('Stand up now');

  expect(speak).toHaveBeenCalledWith(
    'Stand up now',
    expect.objectContaining({ language: 'en', useApplicationAudioSession: false }),
  );
});

test.each(['onDone', 'onStopped'])('resolves when the library calls %s', async (callbackName) => {
  const utterance = nativeSpeechService.speakText('Stand up now');

  getSpeechOptions()[callbackName]();

  await expect(utterance).resolves.toBeUndefined();
});

test('rejects with the error of the speech engine', async () => {
  const utterance = nativeSpeechService.speakText('Stand up now');

  getSpeechOptions().onError(new Error('Synthesis failed'));

  await expect(utterance).rejects.toThrow('Synthesis failed');
});

test('stops the speech engine', async () => {
  await nativeSpeechService.stopSpeaking();

  expect(stop).toHaveBeenCalledTimes(1);
});
