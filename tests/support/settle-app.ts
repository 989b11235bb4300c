import { act, screen } from '@testing-library/react-native';

const SETTLE_STEP_MS = 150;
const SETTLE_STEP_COUNT = 3;
const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

const laidOutViews = new WeakSet<object>();

/** Jest performs no layout, and a sheet or chart renders only after its `onLayout` event. */
function emitLayoutEvents() {
  const views = screen.container.queryAll(
    (view) => typeof view.props.onLayout === 'function' && !laidOutViews.has(view),
  );
  for (const view of views) {
    laidOutViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist: jest.fn() });
  }
}

/** Runs timers for `durationMs` with the app in the foreground. */
export async function advanceClock(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending layout, navigation and animation. Advances the clock by 450 ms. */
export async function settleApp() {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex++) {
    await act(emitLayoutEvents);
    await advanceClock(SETTLE_STEP_MS);
  }
}
