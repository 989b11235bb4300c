import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createEnvironment, PROJECT_ROOT, runExpo } from './run-expo';

const CONFIG_PATHS = [
  'app.config.ts',
  'assets',
  'firebase.json',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/ui/colors.ts',
];

function writePlaceholderCredentials(directory: string) {
  writeFileSync(path.join(directory, 'google-services.json'), '{}');
  writeFileSync(
    path.join(directory, 'GoogleService-Info.plist'),
    '<plist version="1.0"><dict/></plist>',
  );
  return {
    GOOGLE_SERVICES_JSON: './google-services.json',
    GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
  };
}

/** Prebuilds a temporary copy of the configuration, so the working tree's native projects stay as they are. */
export function prebuildProject(hasFirebase: boolean) {
  const directory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const configPath of CONFIG_PATHS)
    cpSync(path.join(PROJECT_ROOT, configPath), path.join(directory, configPath), {
      recursive: true,
    });
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  const environment = hasFirebase ? writePlaceholderCredentials(directory) : {};
  runExpo(['prebuild', '--no-install'], directory, environment);

  return {
    readFile: (relativePath: string) => readFileSync(path.join(directory, relativePath), 'utf8'),
    deleteDirectory: () => rmSync(directory, { recursive: true }),
    listLinkedPackages(platform: string) {
      const args = [
        require.resolve('expo/bin/autolinking'),
        'react-native-config',
        '--json',
        '--platform',
        platform,
      ];
      const output = execFileSync(process.execPath, args, {
        cwd: directory,
        encoding: 'utf8',
        env: createEnvironment(environment),
      });
      return Object.keys(JSON.parse(output).dependencies);
    },
  };
}
