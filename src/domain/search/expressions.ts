import type { Wanted } from './query';
import { isCommonWord } from './word-endings';

// FTS5 queries. Forms hold only letters, digits and spaces, so quoting them is safe.

const MOST_PHRASES = 8;
const SHORTEST_PREFIX = 3;

const quote = (form: string) => `"${form}"`;
const anyOf = (phrases: string[]) => `(${phrases.join(' OR ')})`;

/** In a large text, "lo" and "the" would stand for a great many words, and slowly. */
export const withSparingPrefix = (term: Wanted): Wanted =>
  term.prefix && (term.prefix.length < SHORTEST_PREFIX || isCommonWord(term.prefix))
    ? { ...term, prefix: null }
    : term;

/** The words side by side, in the order typed. */
function phraseMatch(wanted: readonly Wanted[]): string {
  const phrases = wanted.reduce(
    (starts, { forms }) =>
      starts.flatMap((start) => forms.map((form) => `${start} ${form}`)).slice(-MOST_PHRASES),
    [''],
  );
  return anyOf(phrases.map((phrase) => quote(phrase.trim())));
}

/** Every word, anywhere. */
export const exactMatch = (wanted: readonly Wanted[]) =>
  [...new Set(wanted.map(({ forms }) => anyOf(forms.map(quote))))].join(' AND ');

/** Every word, in any of its forms. */
export function looseMatch(wanted: readonly Wanted[]): string {
  const terms = wanted.map(({ forms, looseForms, prefix }) => {
    const whole = [...forms, ...looseForms].filter((form) => !(prefix && form.startsWith(prefix)));
    return anyOf([...whole.map(quote), ...(prefix ? [`${quote(prefix)}*`] : [])]);
  });
  return [...new Set(terms)].join(' AND ');
}

/** Divides the loose matches into tiers that share no row, the closest first. */
export function matchTiers(wanted: readonly Wanted[]): string[] {
  const widening = [...new Set([phraseMatch(wanted), exactMatch(wanted), looseMatch(wanted)])];
  return widening.map((match, index) =>
    index === 0 ? match : `(${match}) NOT (${widening[index - 1]})`,
  );
}
