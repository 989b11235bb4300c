import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './run-expo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');
const MAX_BUNDLE_BYTES = 8_000_000;

beforeAll(() => {
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], PROJECT_ROOT);
});

function findBundlePath(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return path.join(
    directory,
    readdirSync(directory).find((fileName) => fileName.endsWith('.hbc')),
  );
}

/** Returns the first path segment of each project file in the bundle. */
function listSourceRoots(platform) {
  const { sources } = JSON.parse(readFileSync(`${findBundlePath(platform)}.map`, 'utf8'));
  const filePaths = sources.filter((source) => source.startsWith('/'));
  return [...new Set(filePaths.map((filePath) => filePath.split('/')[1]))].sort();
}

describe.each(['ios', 'android'])('the %s Hermes bundle', (platform) => {
  test('has no file from dev or tests', () => {
    expect(listSourceRoots(platform)).toEqual(['index.ts', 'node_modules', 'src']);
  });

  test('is smaller than 8 MB', () => {
    expect(statSync(findBundlePath(platform)).size).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});
