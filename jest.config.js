const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@bam.tech',
  '@dr.pogodin',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@shopify',
  '@wuba',
  'echarts',
  'immer',
  'react-redux',
  'uuid',
  'zrender',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: '<rootDir>/test/support/jestResolver.js',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
    ],
  };
}

module.exports = {
  // Screen tests (.tsx) and adapter tests run as both platforms; the others run once.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.test.tsx', '**/test/native/**/*.test.ts']),
  ],
  // The first test of a file includes the transformation of React Native.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
