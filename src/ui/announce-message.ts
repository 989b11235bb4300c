import { AccessibilityInfo } from 'react-native';

/** Queues behind current speech on iOS, where a focus change would otherwise cut `message` off. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
