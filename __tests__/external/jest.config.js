// These tests hand our exports to the programs that people open them with.
const {
  projects: [logic],
} = require('../../jest.config');

module.exports = {
  ...logic,
  displayName: 'external',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/external/*-test.js'],
  testPathIgnorePatterns: [],
  testTimeout: 300000,
};
