import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;

interface CursorHandlers {
  onDrag: (event: { x: number }) => void;
  onTap: (event: { x: number }) => void;
}

/**
 * Recognizes a tap or a horizontal drag, and leaves a vertical drag to the enclosing list.
 * `LineChart.Cursor` is not used, because it captures every touch and assumes evenly spaced points.
 */
export function useCursorGesture({ onDrag, onTap }: CursorHandlers): ComposedGesture {
  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: onDrag,
    onUpdate: onDrag,
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: SCROLL_DISTANCE,
    onActivate: onTap,
  });
  return useCompetingGestures(panGesture, tapGesture);
}
