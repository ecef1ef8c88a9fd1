import { foldText } from '../../../src/domain/search/fold';

/** As a reader counts them: "Lord’s" and "self-denial" are one word each, and a dash is none. */
export const countWords = (text: string) =>
  text.split(/[\s—]+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;

/** The words of a text for comparing, without case, accents or punctuation. */
export const foldedWords = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

export const foldedPhrase = (text: string) => foldedWords(text).join(' ');

/** Whole words only: "ark" is not in "darkness". */
export const containsPhrase = (text: string, phrase: string) =>
  ` ${foldedPhrase(text)} `.includes(` ${foldedPhrase(phrase)} `);

/** Word by word, and the same in every locale. */
export function alphabetically<Item>(items: readonly Item[], nameOf: (item: Item) => string) {
  return items
    .map((item) => ({ item, key: foldedPhrase(nameOf(item)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }, index) => ({ ...item, position: index + 1 }));
}
