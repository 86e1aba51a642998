const { transform } = require('jest-expo/jest-preset');

// Name prefixes of the packages that are published as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@rnmapbox',
  'd3-',
  'internmap',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
