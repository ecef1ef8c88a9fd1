import { bookByName } from '../scripture/book-names';
import { formatCitation, parseCitation } from '../scripture/citation';
import { resolveCitation } from '../scripture/resolve-citation';
import { familiarPassage } from './familiar-passages';
import { foldText } from './fold';

export type Jump =
  { kind: 'passage'; title: string } | { kind: 'book'; title: string; slug: string };

/** Where in the Bible the typed text points, if it is a citation or the name of a book. */
export function jumpFor(typed: string): Jump | null {
  const citation = parseCitation(familiarPassage(typed) ?? typed);
  if (citation && resolveCitation(citation).keys.length > 0) {
    return { kind: 'passage', title: formatCitation(citation) };
  }
  const book = bookByName(typed);
  // "Is" and "am" would otherwise be taken for abbreviations.
  const name = foldText(typed).trim();
  const isMeant = book && (name.length > 3 || name === foldText(book.name));
  return isMeant ? { kind: 'book', title: book.name, slug: book.slug } : null;
}
