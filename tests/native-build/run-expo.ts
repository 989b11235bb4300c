import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function runExpo(args: string[], workingDirectory: string, environment = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: createEnvironment(environment),
  });
}

/** Jest sets NODE_ENV to `test`, which would change what Expo builds. */
export function createEnvironment(overrides = {}) {
  return {
    ...process.env,
    NODE_ENV: 'production',
    JEST_WORKER_ID: undefined,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    GOOGLE_SERVICES_JSON: '',
    GOOGLE_SERVICES_PLIST: '',
    ...overrides,
  };
}
