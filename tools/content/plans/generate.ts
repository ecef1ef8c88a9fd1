import { resolveCitation } from '../../../src/domain/scripture/resolve-citation';
import type { VerseKey } from '../../../src/domain/scripture/verse-key';
import { balance } from './balance';
import { citePortions, parseBooks, portionsOf } from './portions';

interface Description {
  dayCount: number;
  streams: { books: string[] }[];
}

export type WordCounter = (verses: VerseKey[]) => number;

/** The citations of each day of a long plan. */
export function generateDays({ dayCount, streams }: Description, wordsIn: WordCounter): string[][] {
  const weighed = streams.map(({ books }) =>
    portionsOf(books.flatMap((text) => parseBooks(text)!)).map((portion) => ({
      ...portion,
      words: wordsIn(resolveCitation([portion]).keys),
    })),
  );
  const divided = balance(weighed, dayCount);
  return Array.from({ length: dayCount }, (_, day) =>
    divided.flatMap((days) => citePortions(days[day]!)),
  );
}
