const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  clearMocks: true,
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@shopify/flash-list|immer|react-redux|perfect-freehand))',
  ],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    { ...sharedOptions, displayName: 'ios', preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Phone adapters branch on the platform, so their tests run under both presets.
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/src/services/**/*.test.ts?(x)'],
    },
  ],
};
