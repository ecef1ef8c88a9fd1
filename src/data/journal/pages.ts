import { sql } from 'kysely';

import { plainText } from '../../domain/journal/journal-text';
import { excerptAround, soughtTexts } from '../../domain/journal/search';
import type { UserDb, UserTables } from '../user-db';

const PAGE_SIZE = 30;

type Row = UserTables['journalEntry'];

export type JournalCursor = Pick<Row, 'createdAt' | 'id'>;

export type JournalSummary = Pick<Row, 'id' | 'day' | 'verseRef' | 'mood'> & { excerpt: string };

export interface JournalPage {
  entries: JournalSummary[];
  next: JournalCursor | null;
}

/** Newest first. A search looks in the words, the verse reference and the mood. */
export async function readJournalPage(
  user: UserDb,
  search: string,
  from: JournalCursor | null,
): Promise<JournalPage> {
  const sought = soughtTexts(search);
  const [firstSought] = sought;
  let query = user
    .selectFrom('journalEntry')
    .innerJoin('journalText', 'entryId', 'id')
    .select(['id', 'createdAt', 'day', 'verseRef', 'mood', 'excerpt'])
    .$if(sought.length > 0, (searching) => searching.select('bodyHtml'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (from) query = query.where(sql<boolean>`(createdAt, id) <= (${from.createdAt}, ${from.id})`);
  for (const text of sought) {
    query = query.where(
      sql<boolean>`(instr(folded, ${text}) OR instr(lower(verseRef), ${text}) OR instr(mood, ${text}))`,
    );
  }
  const rows = await query.execute();
  const next = rows[PAGE_SIZE];
  return {
    entries: rows
      .slice(0, PAGE_SIZE)
      .map(({ bodyHtml, ...entry }) =>
        bodyHtml && firstSought
          ? { ...entry, excerpt: excerptAround(plainText(bodyHtml), firstSought) }
          : entry,
      ),
    next: next ? { createdAt: next.createdAt, id: next.id } : null,
  };
}
