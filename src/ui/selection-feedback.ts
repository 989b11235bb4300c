import { createContext, use } from 'react';

export const SelectionFeedbackContext = createContext<(() => void) | undefined>(undefined);

/** Wraps `onSelect` so that it also plays the selection haptic. */
export function useSelectionHandler(onSelect: () => void): () => void {
  const playFeedback = use(SelectionFeedbackContext);
  return () => {
    playFeedback?.();
    onSelect();
  };
}
