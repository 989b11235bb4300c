import { Dimensions, type DimensionsPayload } from 'react-native';

import { persistFakeState } from './persist-fake-state';
import { TEXT_VARIANTS } from '../../src/ui/typography';
import { FakeState } from '../fakes/fake-state';

/** Read at launch. `hasSystemBars` adds safe-area insets in a phone-sized window too. */
export const displayState = new FakeState({ textScale: 1, hasSystemBars: false });

// Matches the breakpoint in preview.css.
const DESKTOP_MEDIA_QUERY = '(min-width: 760px)';

export function hasSystemBars(): boolean {
  return displayState.value.hasSystemBars || matchMedia(DESKTOP_MEDIA_QUERY).matches;
}

/** Browsers have no system text scale, so CSS overrides the inline font size of each variant. */
function applyTextScale(textScale: number): void {
  const rules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight, maxScale }) => {
    const scale = Math.min(textScale, maxScale);
    // react-native-svg ignores the system text scale, so the selector excludes SVG text.
    return `#root [style*="font-size: ${fontSize}px"]:not(svg *) {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');
}

/** Reports the size of the phone frame, instead of the browser window, as the window size. */
function overrideDimensions(fontScale: number): void {
  function measureFrame(): DimensionsPayload['window'] {
    const { clientWidth, clientHeight } = document.getElementById('root') ?? document.body;
    return { width: clientWidth, height: clientHeight, scale: devicePixelRatio, fontScale };
  }

  let frameMetrics = measureFrame();
  addEventListener('resize', () => (frameMetrics = measureFrame()));
  Object.assign(Dimensions, {
    get: () => frameMetrics,
    addEventListener(_eventName: string, listener: (payload: DimensionsPayload) => void) {
      const notifyListener = (): void => listener({ window: frameMetrics, screen: frameMetrics });
      addEventListener('resize', notifyListener);
      return { remove: (): void => removeEventListener('resize', notifyListener) };
    },
  });
}

export function simulatePhoneDisplay(): void {
  persistFakeState('display', displayState);
  const { textScale } = displayState.value;
  if (textScale !== 1) applyTextScale(textScale);
  overrideDimensions(textScale);
}
