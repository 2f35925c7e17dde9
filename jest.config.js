const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  // With a cold cache, the first render of a file also transpiles React Native.
  testTimeout: 180_000,
  // Each test file loads React Native again, so one process would grow without bound.
  workerIdleMemoryLimit: '2GB',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    ...androidPreset.transform,
    // Components run through React Compiler, as they do in the shipped bundle.
    [SOURCE_PATTERN]: [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'metro',
          platform: 'android',
          supportsReactCompiler: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};
