import { bookByName } from '../scripture/book-names';
import { formatCitation, parseCitation } from '../scripture/citation';
import { resolveCitation } from '../scripture/resolve-citation';
import { familiarPassage } from './familiar-passages';
import { foldText } from './fold';
import { gist } from './match';

export type Jump =
  | { kind: 'passage'; title: string }
  | { kind: 'book'; title: string; slug: string }
  | { kind: 'guide'; title: string; slug: string };

/** Devotions that are screens of their own, and so in no index. */
const GUIDES = [
  {
    slug: 'rosary',
    title: 'The Rosary',
    names: /^((how to )?pray )?(holy )?rosary$|^(joyful|luminous|sorrowful|glorious) mysteries$/,
  },
  {
    slug: 'mercy',
    title: 'Mercy Moment',
    names: /^((how to go to )?confession|reconciliation|examination of conscience|mercy moment)$/,
  },
  {
    slug: 'mass',
    title: 'Mass Guide',
    names: /^(holy |order of |parts of )?mass( guide| responses)?$/,
  },
];

/** Where the typed text points, if it is a citation or the name of a book or a guide. */
export function jumpFor(typed: string): Jump | null {
  const words = gist(typed);
  const guide = GUIDES.find(({ names }) => names.test(words));
  if (guide) return { kind: 'guide', title: guide.title, slug: guide.slug };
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
