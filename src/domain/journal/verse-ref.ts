import { formatCitation } from '../scripture/format-citation';
import { parseCitation } from '../scripture/parse-citation';
import { resolveCitation } from '../scripture/resolve-citation';

/** A typed reference in its usual form. Nothing typed means no verse. */
export function readVerseRef(typed: string): { verseRef: string | null; problem?: string } {
  if (typed.trim() === '') return { verseRef: null };
  const citation = parseCitation(typed);
  if (!citation)
    return { verseRef: null, problem: 'Write a book and a chapter, and any verses after a colon.' };
  const verseRef = formatCitation(citation);
  return resolveCitation(citation).keys.length > 0
    ? { verseRef }
    : { verseRef: null, problem: `${verseRef} is not in this Bible.` };
}
