import type { HapticEffect, HapticsService } from '../../src/services/haptics-service';

export class FakeHapticsService implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): Promise<void> {
    this.playedEffects.push(effect);
    return Promise.resolve();
  }
}
