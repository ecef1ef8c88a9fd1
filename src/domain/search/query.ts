import { foldText } from './fold';
import { searchTerms, type SearchTerm } from './match';
import { otherSpellings } from './other-spellings';
import { otherEndings } from './word-endings';

/** `modern` is folded. Either name may be several words. */
export interface NameRow {
  modern: string;
  douay: string;
}

/** One thing that a result must hold. A form is a folded word, or words with spaces between. */
export interface Wanted {
  /** What was typed, and then the Douay's names for it and its other spellings. */
  forms: string[];
  /** Accepted too, but ranked lower: "loveth" for "love". */
  looseForms: string[];
  /** A word that may not be finished. */
  prefix: string | null;
}

export interface SearchQuery {
  wanted: Wanted[];
  /** The Douay's names that were added, as it prints them. */
  douayNames: string[];
}

const MOST_FORMS = 8;
const MOST_PHRASE_WORDS = 40;
const SHORTEST_NAME_PREFIX = 4;

const HONORIFICS = ['st', 'sts', 'saint'];

/** "St. Paul" is Paul, in the Bible and among the saints alike. */
const withoutHonorifics = (terms: SearchTerm[]) =>
  terms.filter(
    ({ words, quoted }, index) =>
      quoted || index === terms.length - 1 || !HONORIFICS.includes(words.join(' ')),
  );

/** Keeps together the parts of "Lord's", and of a name such as "Holy Spirit". */
function joinCompounds(terms: SearchTerm[], folded: string, names: readonly NameRow[]) {
  const isCompound = (words: string[]) =>
    folded.includes(words.join("'")) || names.some(({ modern }) => modern === words.join(' '));
  const joined: SearchTerm[] = [];
  for (let index = 0; index < terms.length;) {
    const run =
      [3, 2]
        .map((length) => terms.slice(index, index + length))
        .filter((some) => some.every(({ quoted }) => !quoted))
        .find((some) => isCompound(some.flatMap(({ words }) => words))) ??
      terms.slice(index, index + 1);
    const words = run.flatMap((term) => term.words).slice(0, MOST_PHRASE_WORDS);
    joined.push({ words, quoted: run.some(({ quoted }) => quoted) });
    index += run.length;
  }
  return joined;
}

const padded = (words: string) => ` ${words} `;

/** Every way of writing the words with the Douay's names in place of ours. */
function spellings(words: string, names: readonly NameRow[]): string[] {
  const forms = new Set([words]);
  for (const { modern, douay } of names) {
    for (const form of [...forms].slice(0, MOST_FORMS)) {
      forms.add(
        padded(form)
          .replaceAll(padded(modern), padded(foldText(douay)))
          .trim(),
      );
    }
  }
  return [...forms];
}

export function parseQuery(typed: string, names: readonly NameRow[]): SearchQuery {
  const folded = foldText(typed);
  const terms = withoutHonorifics(joinCompounds(searchTerms(typed), folded, names));
  const douayNames = new Set<string>();

  const wanted = terms.map(({ words, quoted }, index): Wanted => {
    const text = words.join(' ');
    const isWord = !quoted && words.length === 1;
    const prefix = isWord && index === terms.length - 1 ? text : null;
    const named = names.filter(({ modern }) => padded(text).includes(padded(modern)));
    const begun =
      prefix && prefix.length >= SHORTEST_NAME_PREFIX && named.length === 0
        ? names.filter(({ modern }) => modern.startsWith(prefix) && !modern.includes(' '))
        : [];
    for (const { douay } of named) douayNames.add(douay);
    const respelt = isWord ? [text, ...otherSpellings(text)] : [];
    return {
      forms: [...new Set([...spellings(text, named), ...respelt])],
      looseForms: [...respelt.flatMap(otherEndings), ...begun.map(({ douay }) => foldText(douay))],
      prefix,
    };
  });
  return { wanted, douayNames: [...douayNames] };
}
