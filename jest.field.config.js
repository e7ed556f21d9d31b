const [logic] = require('./jest.config').projects;

module.exports = {
  ...logic,
  displayName: 'field',
  testMatch: ['<rootDir>/field/**/*.field.test.ts'],
  testTimeout: 300_000,
};
