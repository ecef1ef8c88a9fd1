import { chooseVoice, isFitForPrayer } from './voice-choice';

test.each([
  ['android', 'en-gb-x-gba-local', true],
  ['android', 'en-gb-x-gba-network', false],
  ['android', 'en-GB-language', false],
  ['ios', 'com.apple.voice.compact.en-GB.Daniel', true],
  ['ios', 'com.apple.speech.synthesis.voice.Bubbles', false],
])('on %s, %s may read a prayer: %s', (system, identifier, fit) => {
  expect(isFitForPrayer(identifier, system)).toBe(fit);
});

test('prefers the device’s accent, and never takes another language', () => {
  const voices = [{ language: 'fr-FR' }, { language: 'en-US' }, { language: 'en_IE' }];
  expect(chooseVoice(voices, 'en', 'en-IE')).toBe(voices[2]);
  expect(chooseVoice(voices, 'en', 'fr-FR')).toBe(voices[1]);
  expect(chooseVoice(voices, 'it', 'en-US')).toBeUndefined();
});
