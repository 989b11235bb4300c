/** A frame callback runs before its frame is painted, and a timer that it sets runs afterwards. */
export function scheduleAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}
