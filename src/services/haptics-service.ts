export type HapticEffect = 'selection' | 'success' | 'alert';

export interface HapticsService {
  playEffect: (effect: HapticEffect) => Promise<void>;
}
