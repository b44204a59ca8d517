const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  '@shopify/flash-list',
  'lucide-react-native',
  'plist',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  // With an empty cache, the first render also transpiles most of React Native.
  testTimeout: 180_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['./jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
