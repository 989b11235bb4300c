import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticsService } from '../haptics-service';

export const nativeHapticsService: HapticsService = {
  playEffect(effect) {
    switch (effect) {
      case 'selection':
        return selectionAsync();
      case 'success':
        return impactAsync(ImpactFeedbackStyle.Light);
      case 'alert':
        return notificationAsync(NotificationFeedbackType.Warning);
    }
  },
};
