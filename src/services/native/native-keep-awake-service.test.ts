import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwakeService } from './native-keep-awake-service';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let libraryCalls;

beforeEach(() => {
  libraryCalls = [];
  jest
    .mocked(activateKeepAwakeAsync)
    .mockImplementation((tag) => libraryCalls.push(`activate ${tag}`));
  jest
    .mocked(deactivateKeepAwake)
    .mockImplementation((tag) => libraryCalls.push(`deactivate ${tag}`));
});

test('releases a stale tag before it activates keep-awake', async () => {
  await nativeKeepAwakeService.setKeepAwake(true);

  expect(libraryCalls).toEqual(['deactivate standing-test', 'activate standing-test']);
});

test('ends deactivated if a deactivation follows a pending activation', async () => {
  await Promise.all([
    nativeKeepAwakeService.setKeepAwake(true),
    nativeKeepAwakeService.setKeepAwake(false),
  ]);

  expect(libraryCalls.at(-1)).toBe('deactivate standing-test');
});
