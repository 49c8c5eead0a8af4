function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest.setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a test file transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
