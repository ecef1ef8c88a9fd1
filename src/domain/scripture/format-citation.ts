import { bookById } from './books';
import {
  chapterLabel,
  type Citation,
  type CitationPoint,
  type CitationRange,
} from './citation-range';

function formatPoint({ chapter, verse, part }: CitationPoint, chapterIsKnown: boolean): string {
  if (verse === null) return chapterLabel(chapter);
  return `${chapterIsKnown ? '' : `${chapterLabel(chapter)}:`}${verse}${part}`;
}

function formatRange({ from, to }: CitationRange, chapterIsKnown: boolean): string {
  const start = formatPoint(from, chapterIsKnown);
  const oneChapter = from.chapter === to.chapter;
  if (oneChapter && from.verse === to.verse && from.part === to.part) return start;
  return `${start}${oneChapter || to.verse === null ? '-' : '—'}${formatPoint(to, oneChapter)}`;
}

/** As the lectionary prints it: "John 18:1—19:42", "Psalm 42:2-3; 43:3, 4", "Jude 3". */
export const formatCitation = (citation: Citation) => formatNamed(citation, 'name');

/** For ranges that already hold the Douay's numbers. */
export const formatDouayCitation = (citation: Citation) => formatNamed(citation, 'douayName');

function formatNamed(citation: Citation, naming: 'name' | 'douayName'): string {
  const items = citation.map((range, index) => {
    const { bookId, from, to } = range;
    const previous = citation[index - 1];
    if (previous?.bookId === bookId) {
      const continues = !!from.verse && !!previous.to.verse && previous.to.chapter === from.chapter;
      return `${continues ? ',' : ';'} ${formatRange(range, continues)}`;
    }
    const book = bookById(bookId);
    const name = book.slug === 'psalms' && from.chapter === to.chapter ? 'Psalm' : book[naming];
    const numbers = formatRange(range, book.chapterCount === 1 && to.chapter === 1);
    return `${previous ? '; ' : ''}${name} ${numbers}`;
  });
  return items.join('');
}
