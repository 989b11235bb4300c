import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwakeService } from './native-keep-awake-service';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('activates keep-awake under its own tag', async () => {
  await nativeKeepAwakeService.setKeepAwake(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('standing-test');
});

test('deactivates the same tag', async () => {
  await nativeKeepAwakeService.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith('standing-test');
});
