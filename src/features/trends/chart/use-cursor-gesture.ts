import { useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';

import type { ChartCursor } from './use-chart-cursor';
import type { ChartLayout } from '../../../domain/charts/chart-layout';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;

/**
 * Recognizes a tap or a horizontal drag, and leaves a vertical drag to the enclosing list.
 * `LineChart.Cursor` is not used, because it captures every touch and assumes evenly spaced points.
 */
export function useCursorGesture(
  { selectPoint, togglePoint }: ChartCursor,
  { xScale }: ChartLayout,
): ComposedGesture {
  // A new config object reconfigures the native recognizer, and each cursor move is a render.
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      disableReanimated: true,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
      onActivate: ({ x }) => selectPoint(xScale.invert(x)),
      onUpdate: ({ x }) => selectPoint(xScale.invert(x)),
    }),
    [selectPoint, xScale],
  );
  const tapConfig = useMemo(
    (): TapGestureConfig => ({
      disableReanimated: true,
      maxDistance: SCROLL_DISTANCE,
      onActivate: ({ x }) => togglePoint(xScale.invert(x)),
    }),
    [togglePoint, xScale],
  );
  return useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));
}
