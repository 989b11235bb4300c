const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'lucide-react-native',
  'mobx',
  'standard-navigation',
  'uuid',
  'fast-check',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] };
}

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: createTransform(platform),
    transformIgnorePatterns,
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves these packages to their TypeScript source, whose worklets Babel must process.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-wagmi-charts)$': '<rootDir>/node_modules/$1/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup-common.ts',
      '<rootDir>/tests/support/setup-native.ts',
    ],
  };
}

const ACCEPTANCE_AND_ADAPTER_TESTS = [
  '<rootDir>/tests/acceptance/**/*.test.tsx',
  '<rootDir>/src/services/native/**/*.test.ts?(x)',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/(src|dev|tests|plugins)/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/native/'],
      transform: createTransform('ios'),
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup-common.ts'],
    },
    createPlatformProject('ios', [...ACCEPTANCE_AND_ADAPTER_TESTS, '<rootDir>/src/**/*.test.tsx']),
    createPlatformProject('android', ACCEPTANCE_AND_ADAPTER_TESTS),
  ],
};
