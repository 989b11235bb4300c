import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 290;

/** True if the text is too large for the window to keep items side by side. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
