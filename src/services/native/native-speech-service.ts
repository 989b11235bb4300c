import { speak, stop } from 'expo-speech';

import type { SpeechService } from '../speech-service';

export const nativeSpeechService: SpeechService = {
  speakText: (text) =>
    new Promise((resolve, reject) => {
      speak(text, {
        // The default is the device's language, whose voice would mispronounce English text.
        language: 'en',
        // On iOS, the app's default audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: () => stop(),
};
