import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '../appearance-service';

export const nativeAppearanceService: AppearanceService = {
  async applyTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    await setBackgroundColorAsync(backgroundColor);
  },
};
