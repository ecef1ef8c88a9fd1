import type { Day } from '../../domain/day';
import { parseDevotionKey, type DevotionRef } from '../../domain/prayer/devotion';
import { describePlace } from '../../domain/prayer/steps';
import type { ContentDb } from '../content-db';
import type { UserDb } from '../user-db';
import { readOutline } from './devotions';

export interface Unfinished extends DevotionRef {
  title: string;
  /** "Decade 2 · Bead 4 of 10" */
  place: string;
  /** When it was left. */
  day: Day;
}

/** The latest first. `content.db` is opened only if there is any. */
export async function listUnfinished(user: UserDb, openContent: () => Promise<ContentDb>) {
  const places = await user
    .selectFrom('prayerPlace')
    .select(['devotionId', 'step', 'day'])
    .orderBy('day', 'desc')
    .orderBy('startedAt', 'desc')
    .execute();

  const unfinished: Unfinished[] = [];
  for (const place of places) {
    const ref = parseDevotionKey(place.devotionId);
    const outline = ref && (await readOutline(await openContent(), ref));
    const step = outline?.steps[place.step];
    if (!ref || !step) continue;
    unfinished.push({ ...ref, title: outline.title, place: describePlace(step), day: place.day });
  }
  return unfinished;
}
