import * as v from 'valibot';

import { parseCitation } from '../../../src/domain/scripture/citation';
import { resolveCitation } from '../../../src/domain/scripture/resolve-citation';
import { listOf, Text } from './fields';

function citationFault(text: string, mostVerses: number): string | null {
  const parsed = parseCitation(text);
  if (!parsed) return 'is not a citation such as John 3:16';
  const { keys, unavailable } = resolveCitation(parsed);
  if (unavailable.length > 0) return `cites what the Bible lacks: ${unavailable.join(', ')}`;
  return keys.length > mostVerses ? `has ${keys.length} verses, and may have ${mostVerses}` : null;
}

/** A citation in modern names and numbers, every verse of which is in our Bible. */
export const citation = (mostVerses = Infinity) =>
  v.pipe(
    Text,
    v.check(
      (text) => citationFault(text, mostVerses) === null,
      ({ input }) => `"${input}" ${citationFault(input, mostVerses)}`,
    ),
  );

export const Passages = listOf(citation());
