const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const phoneLint = require('./tools/checks/phone-lint');

const oneByOne = (name, example) => ({
  name,
  message: `This bundles the whole package. Import each part by itself, as in '${name}/${example}'.`,
  allowTypeImports: true,
});

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/generated/',
    '**/expo-env.d.ts',
    '.cache/',
    '.texts/',
    'android/',
    'ios/',
    'playwright-report/',
    'test-results/',
  ]),
  expo,
  {
    rules: {
      'import/no-unresolved': ['error', { ignore: ['/assets/generated/'] }],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'This would open over the app lock. Use ui/dialog or ui/modal.',
        },
        oneByOne('lucide-react-native', 'icons/sun'),
        ...['eb-garamond', 'inter', 'literata'].map((font) =>
          oneByOne(`@expo-google-fonts/${font}`, '400Regular'),
        ),
      ],
    },
  },
  {
    // The files of tsconfig.json.
    files: ['*.ts', '{src,dev,tools}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  phoneLint,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
