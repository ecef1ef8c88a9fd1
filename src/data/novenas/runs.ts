import { sql } from 'kysely';

import { firstUnprayed, type NovenaRun } from '../../domain/novenas/run';
import type { ContentDb } from '../content-db';
import type { UserDb } from '../user-db';

const runs = (user: UserDb) =>
  user
    .selectFrom('novenaRun')
    .selectAll()
    .select(
      sql<string>`(SELECT json_group_array(json_object('dayNumber', dayNumber, 'day', day))
        FROM novenaDayDone WHERE runId = novenaRun.id)`.as('prayed'),
    );

async function read(query: ReturnType<typeof runs>): Promise<NovenaRun[]> {
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, prayed: JSON.parse(row.prayed) as NovenaRun['prayed'] }));
}

/** The newest first. */
export const listRunsOf = (user: UserDb, devotionId: string) =>
  read(runs(user).where('devotionId', '=', devotionId).orderBy('startDay', 'desc'));

export const listActiveRuns = (user: UserDb) =>
  // A literal, so that SQLite can use the index of active runs.
  read(runs(user).where('status', '=', sql.lit('active')).orderBy('startDay'));

/** The ids of the novenas of which the person has any record. */
export async function listRecordedNovenas(user: UserDb) {
  const rows = await user.selectFrom('novenaRun').select('devotionId').distinct().execute();
  return rows.map(({ devotionId }) => devotionId);
}

export interface NovenaUnderWay {
  run: NovenaRun;
  title: string;
  /** Of the first day not yet prayed. */
  theme: string;
}

export async function nameRuns(content: ContentDb, active: NovenaRun[]): Promise<NovenaUnderWay[]> {
  const named = active.map(async (run) => {
    const names = await content
      .selectFrom('novenas')
      .innerJoin('novenaDays', 'novenaId', 'id')
      .select(['title', 'theme'])
      .where((row) => row.and({ id: run.devotionId, number: firstUnprayed(run) }))
      .executeTakeFirst();
    return names ? [{ run, ...names }] : [];
  });
  return (await Promise.all(named)).flat();
}
