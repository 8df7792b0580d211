const TRANSFORMED =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify|nanoid|p-limit|yocto-queue';

process.env.TZ = 'Europe/Zurich';

const shared = {
  // Looking up a global is slow in Jest's sandbox; these are handed to each module instead.
  sandboxInjectedGlobals: 'Array Error JSON Map Math Number Object Set String'.split(' '),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED})`,
    '/node_modules/expo-router/build/',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    // The phones run the screens through the React Compiler, which jest-expo leaves out.
    'src/(components|hooks)/.*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  testMatch: ['<rootDir>/src/tests/phone/**/*.test.js'],
  runtime: '<rootDir>/src/tests/support/runtime.js',
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/src/tests/support/setupPhone.js'],
});

module.exports = {
  // The first render compiles the whole app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/src/tests/support/sequencer.js',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/src/tests/{domain,config}/**/*.test.js'],
    },
    onPhone('android'),
    onPhone('ios'),
  ],
};
