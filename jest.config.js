const {
  transformIgnorePatterns: [packagePattern, ...otherPatterns],
} = require('jest-expo/jest-preset');

// These packages ship untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = 'phosphor-react-native|@shopify/flash-list|';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}`),
    ...otherPatterns,
  ],
});

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // The first screen test of a cold run transforms the whole app.
  testTimeout: 180_000,
};
