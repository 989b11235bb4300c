import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../keep-awake-service';

const KEEP_AWAKE_TAG = 'standing-test';

export const nativeKeepAwakeService: KeepAwakeService = {
  // On Android, expo-keep-awake sets the window flag only if it holds no tag, and a tag outlives
  // its Activity. Until it restores the flag on a new Activity, the tag is released first. Both
  // calls enter the module's serial queue at once, so a later call cannot run between them.
  async setKeepAwake(isActive) {
    const operations = [deactivateKeepAwake(KEEP_AWAKE_TAG)];
    if (isActive) operations.push(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    await Promise.all(operations);
  },
};
