const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@lodev09',
  '@shopify/flash-list',
  'sonner-native',
];

/** Pure logic, the calendar adapters and the project configuration, without React Native. */
const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/test/unit/**/*.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!temporal-)'],
};

function createComponentProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/components/**/*.test.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/support/setupComponentTests.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [unitProject, createComponentProject('ios'), createComponentProject('android')],
  // The first test of a file compiles React Native when the transform cache is empty.
  testTimeout: 120_000,
};
