const noBareText = require('./no-bare-text');

const globals = (names, message) => names.map((name) => ({ name, message }));
const message = 'Hermes cannot be relied on to have this.';
const lacking = (object, properties) =>
  properties.map((property) => ({ object, property, message }));

/** ESLint's settings against what passes in Node and Chromium, and would fail on a phone. */
module.exports = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['**/*.{test,web}.{ts,tsx}', 'src/platform/{sql/browser,service-worker}/**'],
  plugins: { phone: { rules: { 'no-bare-text': noBareText } } },
  rules: {
    'phone/no-bare-text': 'error',
    'no-restricted-globals': [
      'error',
      ...globals(
        [
          'window',
          'document',
          'navigator',
          'location',
          'history',
          'localStorage',
          'sessionStorage',
          'crypto',
        ],
        'A phone lacks this. It belongs in a .web file.',
      ),
      ...globals(['fetch', 'XMLHttpRequest', 'WebSocket'], 'The app never uses the network.'),
    ],
    'no-restricted-properties': [
      'error',
      ...['toSorted', 'getOrInsert', 'getOrInsertComputed'].map((property) => ({
        property,
        message,
      })),
      ...lacking('Array', ['fromAsync']),
      ...lacking('Promise', ['try']),
      ...lacking('RegExp', ['escape']),
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
    ],
  },
};
