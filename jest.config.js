// Expected dates and times are written for the zone that the app's users are in.
process.env.TZ = 'Asia/Seoul';

const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'flatbush',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testRegex: '\\.test\\.tsx?$',
    testMatch: null,
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    createProject('android'),
    {
      displayName: 'config',
      roots: ['<rootDir>/plugins'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
  ],
  // The first render of a test file also transpiles React Native's lazily required modules.
  testTimeout: 60_000,
};
