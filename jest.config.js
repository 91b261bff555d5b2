const shared = { modulePathIgnorePatterns: ['/dist/', '/\\.cache/'] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/native/', '/adapters/'],
      setupFiles: ['<rootDir>/test/seed.ts'],
    },
    { ...shared, displayName: 'adapters', preset: 'jest-expo', testMatch: ['<rootDir>/adapters/*.test.ts'] },
    { ...shared, displayName: 'native', testEnvironment: 'node', testMatch: ['<rootDir>/test/native/*.test.ts'] },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/setup.ts'],
      testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    },
  ],
};
