import { LONGEST_BODY_HTML, type JournalDraft } from '../../domain/journal/journal-entry';
import { journalText } from '../../domain/journal/journal-text';
import { isMood } from '../../domain/journal/mood';
import type { Stamp } from '../../domain/moment';
import { Refusal } from '../../domain/refusal';
import type { UserDb } from '../user-db';

export async function readJournalEntry(user: UserDb, id: string) {
  const row = await user
    .selectFrom('journalEntry')
    .select(['day', 'bodyHtml', 'verseRef', 'mood'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? { ...row, mood: isMood(row.mood) ? row.mood : null } : null;
}

/** An entry keeps the day on which its first words were saved. */
export async function saveJournalEntry(
  user: UserDb,
  { id, verseRef, mood, bodyHtml: typed }: JournalDraft & { id: string },
  now: Stamp,
) {
  if (typed.length > LONGEST_BODY_HTML)
    throw new Refusal('The entry is too long. Move a part of it to a new one.');
  // Imported here, so that the HTML parser is no part of what a browser loads at start.
  const { sanitiseHtml } = await import('../../domain/journal/sanitise-html');
  const bodyHtml = sanitiseHtml(typed);
  const fields = { bodyHtml, verseRef, mood, updatedAt: now.at };
  await user
    .insertInto('journalEntry')
    .values({ id, createdAt: now.at, day: now.day, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  await user
    .replaceInto('journalText')
    .values({ entryId: id, ...journalText(bodyHtml) })
    .execute();
}

export async function deleteJournalEntry(user: UserDb, id: string) {
  await user.deleteFrom('journalEntry').where('id', '=', id).execute();
}
