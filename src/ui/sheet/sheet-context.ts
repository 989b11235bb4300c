import { createContext, use } from 'react';

/** Resolves to whether the sheet may close. */
export type CloseGuard = () => Promise<boolean>;

export interface SheetController {
  /** Closes without consulting the guard, as after a save. */
  closeSheet: () => void;
  requestClose: () => void;
  setCloseGuard: (guard: CloseGuard | undefined) => void;
  setContentHeight: (height: number) => void;
}

export const SheetContext = createContext<SheetController | undefined>(undefined);

export function useSheet(): SheetController {
  const controller = use(SheetContext);
  if (!controller) throw new Error('useSheet requires a Sheet ancestor');
  return controller;
}
