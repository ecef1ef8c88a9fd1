import { foldText } from './fold';

const MOST_WORDS = 24;

/** One word, or the words of a quoted phrase. */
export interface SearchTerm {
  words: string[];
  quoted: boolean;
}

/** Reduces whatever was typed to folded words, so that none of it can be FTS5 syntax. */
export function searchTerms(typed: string): SearchTerm[] {
  const parts = typed.slice(0, 500).split(/["“”„]/);
  const terms = parts.flatMap((part, index): SearchTerm[] => {
    const words = foldText(part).match(/[\p{L}\p{N}]+/gu) ?? [];
    const quoted = index % 2 === 1 && index < parts.length - 1 && words.length > 0;
    return quoted ? [{ words, quoted }] : words.map((word) => ({ words: [word], quoted }));
  });
  return terms.slice(0, MOST_WORDS);
}

/** Equal for two ways of typing one title. */
export const gist = (text: string) =>
  searchTerms(text)
    .flatMap(({ words }) => words)
    .filter((word) => word !== 'the' && word !== 'a')
    .join(' ');
