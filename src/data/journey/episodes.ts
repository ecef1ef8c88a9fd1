import type { Episode } from '../../domain/journey/episode';
import type { Stamp } from '../../domain/moment';
import type { ContentDb } from '../content-db';
import { finishPractice } from '../habits/practices';
import { withdrawTick } from '../habits/reading-tick';
import { withCitations } from '../plans/tables';
import type { UserDb } from '../user-db';

export async function listEpisodes(content: ContentDb): Promise<Episode[]> {
  const rows = await content.selectFrom('episode').selectAll().orderBy('position').execute();
  return rows.map(withCitations);
}

export async function listEpisodesDone(user: UserDb): Promise<string[]> {
  const rows = await user.selectFrom('episodeDone').select('episodeId').execute();
  return rows.map(({ episodeId }) => episodeId);
}

/** Ticks a Scripture habit, and marks no chapter: the Journey is kept apart from the Atlas. */
export async function finishEpisode(user: UserDb, episodeId: string, now: Stamp) {
  await user
    .insertInto('episodeDone')
    .values({ episodeId, day: now.day, doneAt: now.at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await finishPractice(user, 'scripture', now);
}

/** The ticks of earlier days stay as they are. */
export async function unmarkEpisode(user: UserDb, episodeId: string, now: Stamp) {
  const done = await user
    .deleteFrom('episodeDone')
    .where('episodeId', '=', episodeId)
    .returning(['day', 'doneAt as readAt'])
    .executeTakeFirst();
  if (done?.day === now.day) await withdrawTick(user, done);
}
