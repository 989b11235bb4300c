import type { Settings } from '../domain/settings/settings';

export interface AppearanceService {
  /** Applies the theme to what the system draws: alerts, pickers, keyboard and root view. */
  applyTheme: (theme: Settings['theme'], backgroundColor: string) => Promise<void>;
}
