import { FakeState } from './fake-state';
import type { SpeechService } from '../../src/services/speech-service';

interface SpeechState {
  spokenTexts: string[];
  /** The latest utterance, until it is stopped. */
  currentText?: string;
}

export class FakeSpeechService implements SpeechService {
  readonly state = new FakeState<SpeechState>({ spokenTexts: [] });

  speakText(text: string): Promise<void> {
    const spokenTexts = [...this.state.value.spokenTexts, text];
    this.state.updateValue({ spokenTexts, currentText: text });
    return Promise.resolve();
  }

  stopSpeaking(): Promise<void> {
    this.state.updateValue({ currentText: undefined });
    return Promise.resolve();
  }
}
