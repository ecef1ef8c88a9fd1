import { citeVerse } from '../scripture/chapters';
import { formatCitation, parseCitation } from '../scripture/citation';
import type { Note } from './note';

/** The modern citation of the verses that a note expounds. */
export function citeNote({ firstKey, lastKey }: Pick<Note, 'firstKey' | 'lastKey'>): string {
  const opening = citeVerse(firstKey);
  if (firstKey === lastKey) return opening;
  const first = parseCitation(opening)?.[0];
  const last = parseCitation(citeVerse(lastKey))?.[0];
  return first && last ? formatCitation([{ ...first, to: last.to }]) : opening;
}
