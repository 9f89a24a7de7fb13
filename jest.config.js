const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Screen tests mount the real routes, once under each phone's preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/(src|test)/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['.android.test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupScreens.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
    { displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
