const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/empty.ts',
      '^@/(.*)$': '<rootDir>/$1',
    },
    // NativeWind ships JSX.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nativewind|'),
    ),
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
