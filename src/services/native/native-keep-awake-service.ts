import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../keep-awake-service';

const KEEP_AWAKE_TAG = 'standing-test';

export const nativeKeepAwakeService: KeepAwakeService = {
  setKeepAwake: (isActive) =>
    isActive ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
