import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

/** The Escape key acts as Android's back button. */
function installBackHandler(): void {
  const handlers = new Set<() => boolean>();
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') [...handlers].findLast((handler) => handler());
  });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => boolean) {
      handlers.add(handler);
      return { remove: (): boolean => handlers.delete(handler) };
    },
  });
}

function installAnnouncements(): void {
  const liveRegion = document.body.appendChild(document.createElement('div'));
  liveRegion.className = 'visually-hidden';
  liveRegion.ariaLive = 'polite';
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: (message: string) => liveRegion.replaceChildren(message),
    sendAccessibilityEvent: (element: HTMLElement) => element.focus(),
  });
}

/** A browser scrolls an `overflow: hidden` view to reveal a focused input. A phone does not. */
function lockClippedViews(): void {
  function resetScrollOffset({ target }: Event): void {
    if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  }
  document.addEventListener('scroll', resetScrollOffset, { capture: true });
}

/** Returns null for a plain DOM input, such as the date picker, which has no `measureLayout`. */
function getFocusedInput(): Element | null {
  const element = document.activeElement;
  return element?.matches('input, textarea') && 'measureLayout' in element ? element : null;
}

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installWebPolyfills(): void {
  installBackHandler();
  installAnnouncements();
  lockClippedViews();
  Object.assign(TextInput.State, { currentlyFocusedInput: getFocusedInput });
}
