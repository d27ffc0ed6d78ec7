function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.phone.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/phone/environment.mjs',
    globalSetup: '<rootDir>/test/phone/build-server.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/phone/setup.js',
    ],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@bam.tech|@dr.pogodin|@gorhom|@notifee|@shopify|nanoid|'),
    ),
  };
}

module.exports = {
  testTimeout: 180_000,
  // One for each platform. On a cold cache, a third would only transform React Native once more.
  maxWorkers: 2,
  projects: [project('ios'), project('android')],
};
