/** A little slower than talk, as prayers are said. */
export const SPEAKING_RATE = 0.9;

/** The first voice of the language, in the accent of the device's own locale if there is one. */
export function chooseVoice<T extends { language: string }>(
  voices: readonly T[],
  language: string,
  locale: string,
): T | undefined {
  const tagOf = (voice: T) => voice.language.replace('_', '-').toLowerCase();
  const speakers = voices.filter((voice) => tagOf(voice).split('-')[0] === language);
  return speakers.find((voice) => tagOf(voice) === locale.toLowerCase()) ?? speakers[0];
}

/**
 * Whether a phone's voice may read a prayer. expo-speech drops Android's "needs a network" flag,
 * so there only a voice that names itself local is trusted. Every iOS voice is on the device, but
 * two families of them are novelties and robots.
 */
export function isFitForPrayer(identifier: string, system: string): boolean {
  return system === 'android'
    ? identifier.endsWith('-local')
    : !/^com\.apple\.(speech\.synthesis|eloquence)\./.test(identifier);
}
