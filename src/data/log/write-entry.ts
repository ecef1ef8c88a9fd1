import { newId } from '../../domain/id';
import {
  latestDayFor,
  logDraftSchema,
  type LogDraft,
  type LogEntry,
  type LogType,
} from '../../domain/log/log-entry';
import type { Stamp } from '../../domain/moment';
import { parseOrRefuse } from '../../domain/refusal';
import { finishPractice, withdrawPractice } from '../habits/practices';
import type { UserDb } from '../user-db';
import { readLogEntry } from './entries';

const practiceOf = (type: LogType) => (type === 'mass' ? 'mass' : 'service');

async function withdrawIfLast(user: UserDb, { type, day }: LogEntry) {
  const left = await user.selectFrom('logEntry').select('type').where('day', '=', day).execute();
  if (left.every((entry) => practiceOf(entry.type) !== practiceOf(type))) {
    await withdrawPractice(user, practiceOf(type), day);
  }
}

async function recordCommunion(user: UserDb, { id, type, day, communion }: LogEntry) {
  if (communion && type === 'mass') {
    await user
      .insertInto('sacramentEvent')
      .values({ id: newId(), type: 'communion', day, logEntryId: id })
      .onConflict((conflict) => conflict.column('logEntryId').doUpdateSet({ day }))
      .execute();
  } else {
    await user.deleteFrom('sacramentEvent').where('logEntryId', '=', id).execute();
  }
}

export async function saveLogEntry(
  user: UserDb,
  { id, ...draft }: LogDraft & { id: string },
  now: Stamp,
) {
  const before = await readLogEntry(user, id);
  const schema = logDraftSchema(latestDayFor(now.day, before?.day));
  const { communion, ...fields } = parseOrRefuse(schema, draft);
  await user
    .insertInto('logEntry')
    .values({ id, createdAt: now.at, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  await recordCommunion(user, { id, communion, ...fields });

  // Correcting a note does not bring back a tick that was taken off by hand.
  if (before?.day === fields.day && practiceOf(before.type) === practiceOf(fields.type)) return;
  await finishPractice(user, practiceOf(fields.type), { day: fields.day, at: now.at });
  if (before) await withdrawIfLast(user, before);
}

export async function deleteLogEntry(user: UserDb, id: string) {
  const entry = await readLogEntry(user, id);
  if (!entry) return;
  await user.deleteFrom('logEntry').where('id', '=', id).execute();
  await withdrawIfLast(user, entry);
}
