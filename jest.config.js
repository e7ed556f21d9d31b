const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, which Jest cannot load untransformed.
const ESM_ONLY = 'cheap-ruler|d3-array|flatbush|flatqueue|internmap|p-queue|p-timeout|quick-lru';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const phone = (os) => ({
  ...shared,
  displayName: os,
  preset: `jest-expo/${os}`,
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // Metro takes the source, which gets its worklets compiled; the CommonJS build does not.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
  },
  testMatch: ['**/*.test.tsx'],
  // The preset's own caller, with the React Compiler that the app is built with.
  transform: {
    '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js',
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: os, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
  ),
});

const logic = {
  ...shared,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts', '!**/*.field.test.ts'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY}|expo/virtual)/)`],
};

module.exports = {
  projects: [logic, phone('ios'), phone('android')],
  testTimeout: 120_000,
  maxWorkers: '100%',
};
