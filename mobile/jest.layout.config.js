const app = require('./jest.config');

module.exports = {
  ...app,
  projects: app.projects.map((project) => ({
    ...project,
    testMatch: ['<rootDir>/testing/layout/*.layout.tsx'],
    testEnvironment: '<rootDir>/testing/layout/environment.mjs',
  })),
};
