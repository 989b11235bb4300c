import { createContext, use } from 'react';

import { useTheme } from './theme';

/** True inside a card or sheet, whose color is `surface`; false on the screen's `background`. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the fill that sets an unselected control apart from its container. */
export function useControlFillColor(): string {
  const { colors } = useTheme();
  return use(IsOnSurfaceContext) ? colors.surfaceMuted : colors.surface;
}
