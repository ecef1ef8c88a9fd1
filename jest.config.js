// These ship only ES modules, which Jest has to compile before it can load them.
const esmPackages = [
  'kysely',
  'fast-check',
  'pure-rand',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];

/** Rules, queries, the store and tools run here, in plain Node. Screens are tested in e2e/. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,tools,test}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|\\.texts)/'],
  setupFiles: ['<rootDir>/test/setup.ts'],
  transform: { '\\.[cm]?[jt]sx?$': '<rootDir>/test/transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${esmPackages.join('|')})/)`],
  testTimeout: 60_000,
};
