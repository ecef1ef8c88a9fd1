const COMMON_WORDS = `
  a an and are as at be but by for from had has hath he her him his i in is it me my not of on or
  our shall she so that the thee their them they this thou thy to unto us was we were which who will
  with ye you your`;

/** A word that says little of what a text is about, and is in a great many. */
export const isCommonWord = (word: string) => COMMON_WORDS.trim().split(/\s+/).includes(word);

/**
 * Guesses at a word's other forms, the Douay's "-eth" and "-est" among them. A wrong guess is
 * nearly always no word at all, and finds nothing.
 */
export function otherEndings(word: string): string[] {
  if (!/^[a-z]{3,}$/.test(word) || isCommonWord(word)) return [];
  // Short words run into others: "see" and "seed", "hat" and "hated".
  if (word.length === 3) return [`${word}s`];
  if (word.endsWith('ies')) return [word.replace(/ies$/, 'y')];
  if (/[^aisu]s$/.test(word)) return [word.slice(0, -1), word.replace(/e?s$/, 'eth')];
  const stem = word.replace(/e$/, '');
  const beforeE = stem.replace(/([^aeiou])y$/, '$1i');
  const endings = ['es', 'ed', 'eth', 'est'].map((ending) => beforeE + ending);
  return [...new Set([`${word}s`, `${stem}ing`, ...endings])];
}
