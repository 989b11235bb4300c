export interface SpeechService {
  /** Queues English `text` behind any current utterance. Resolves when it ends or is stopped. */
  speakText: (text: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
}
