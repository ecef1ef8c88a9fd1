import { sql } from 'kysely';

import { parseCitation } from '../../domain/scripture/citation';
import type { Passage } from '../../domain/scripture/passage';
import { resolveCitation } from '../../domain/scripture/resolve-citation';
import { splitVerseKey } from '../../domain/scripture/verse-key';
import type { ContentDb } from '../content-db';
import type { ScriptureTables } from './tables';

const unavailablePassage = (citation: string): Passage => ({
  citation,
  verses: [],
  unavailable: [citation],
  douayCitation: null,
  approximate: false,
});

/** The Douay-Rheims text of a citation in modern names and numbers. */
export async function readPassage(content: ContentDb, citation: string): Promise<Passage> {
  const parsed = parseCitation(citation);
  if (!parsed) return unavailablePassage(citation);
  const { keys, ...resolution } = resolveCitation(parsed);
  // One JSON parameter carries any number of keys, and their order.
  const { rows } = await sql<ScriptureTables['verse']>`
    SELECT verse.key, verse.text
    FROM json_each(${JSON.stringify(keys)}) AS cited
    CROSS JOIN verse ON verse.key = cited.value
    ORDER BY cited.key`.execute(content);
  // Only a build made without the texts lacks verses that the map knows.
  if (rows.length < keys.length) return unavailablePassage(citation);
  const verses = rows.map(({ key, text }) => ({ key, ...splitVerseKey(key), text }));
  return { citation, verses, ...resolution };
}
