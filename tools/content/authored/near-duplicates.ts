import { clashProblems } from './problems';
import type { Entry } from './read-entries';
import { foldedWords } from './words';

export interface Likeness {
  /** How many words in a row make one shingle. */
  shingleWords: number;
  /** The share of two texts' shingles, from 0 to 1, that they must have in common (Jaccard). */
  threshold: number;
}

/** Catches a paragraph that was copied and had about one word in eight changed. */
const PROSE: Likeness = { shingleWords: 3, threshold: 0.45 };

function shinglesOf(text: string, size: number): Set<string> {
  const words = foldedWords(text);
  const length = Math.max(1, words.length - size + 1);
  return new Set(Array.from({ length }, (_, start) => words.slice(start, start + size).join(' ')));
}

/** Each pair of items that say nearly the same thing, the earlier first. */
export function nearDuplicates<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  { shingleWords, threshold }: Likeness = PROSE,
): [Item, Item][] {
  type Indexed = { item: Item; size: number };
  const holders = new Map<string, Indexed[]>();
  const pairs: [Item, Item][] = [];
  for (const item of items) {
    const shingles = shinglesOf(textOf(item), shingleWords);
    const indexed = { item, size: shingles.size };
    const shared = new Map<Indexed, number>();
    for (const shingle of shingles) {
      const earlier = holders.get(shingle) ?? [];
      for (const other of earlier) shared.set(other, (shared.get(other) ?? 0) + 1);
      earlier.push(indexed);
      holders.set(shingle, earlier);
    }
    for (const [other, count] of shared) {
      if (count / (other.size + shingles.size - count) >= threshold) pairs.push([other.item, item]);
    }
  }
  return pairs;
}

/** The items that nearly repeat another in any of these fields of prose. */
export const copyProblems = <Field extends string>(
  entries: readonly Entry<Record<NoInfer<Field>, string>>[],
  ...fields: Field[]
) =>
  fields.flatMap((field) =>
    clashProblems(
      nearDuplicates(entries, ({ item }) => item[field]),
      field,
      'nearly repeats',
    ),
  );
