module.exports = {
  testMatch: ['<rootDir>/*.check.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // A cold export of both bundles takes several minutes on two cores.
  testTimeout: 1_800_000,
};
