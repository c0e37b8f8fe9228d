const UNTRANSFORMED = 'toastify-react-native|@shopify/flash-list|color|';

function project(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    testEnvironment: '<rootDir>/test/harness/environment.js',
    resolver: '<rootDir>/test/harness/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/harness/setup.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-vector-icons/.*': '@expo/vector-icons/Ionicons',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSFORMED}`),
    ),
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // Generous, because nothing here tests speed.
  testTimeout: 180_000,
};
