module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,sound}/**/*.test.ts'],
      // Global lookups are slow in Jest's sandbox, and the signal tests call Math once a sample.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/components/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      // Metro bundles its ES modules. In its CommonJS build, worklets capture all of react-native.
      moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/lib/module'},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify))',
      ],
    },
    {
      displayName: 'recordings',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/recordings/**/*.test.ts'],
      sandboxInjectedGlobals: ['Math'],
    },
  ],
};
