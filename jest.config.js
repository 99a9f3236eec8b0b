module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.tsx?$': '<rootDir>/test/support/transformer.js' },
  // Mirrors `paths` in tsconfig.json. Tests receive their fakes as arguments.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // Global lookups are slow in Jest's sandbox, and Drizzle makes many.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'Symbol'],
  // The default leaves one core free, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
