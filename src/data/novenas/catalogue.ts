import { describeNeeds, type NovenaGroup } from '../../domain/novenas/novena';
import { parseQuery } from '../../domain/search/query';
import type { ContentDb } from '../content-db';
import { listChaplets } from '../prayer/devotions';
import { searchEntries } from '../search/entries';

export interface DevotionEntry {
  kind: 'novena' | 'chaplet';
  id: string;
  group: NovenaGroup | 'chaplets';
  title: string;
  detail: string;
}

const EVERY_MATCH = { offset: 0, limit: 1000 };

async function listDevotions(content: ContentDb): Promise<DevotionEntry[]> {
  const [chaplets, novenas] = await Promise.all([
    listChaplets(content),
    content
      .selectFrom('novenas')
      .select(['id', 'title', 'group', 'needs'])
      .orderBy('position')
      .execute(),
  ]);
  return [
    ...chaplets.map(({ summary, ...chaplet }): DevotionEntry => {
      return { ...chaplet, kind: 'chaplet', group: 'chaplets', detail: summary };
    }),
    ...novenas.map(({ needs, ...novena }): DevotionEntry => {
      return { ...novena, kind: 'novena', detail: describeNeeds(JSON.parse(needs) as string[]) };
    }),
  ];
}

/** Novenas and chaplets by name and need, the closest first. With no word typed, all of them. */
export async function findDevotions(content: ContentDb, typed: string) {
  const all = await listDevotions(content);
  // "Saint Joseph's novena" is the Novena to Saint Joseph.
  const { wanted } = parseQuery(typed.replace(/['’]s\b/gi, ''), []);
  if (wanted.length === 0) return { searched: false, entries: all };

  const { hits } = await searchEntries(content, 'devotions', wanted, EVERY_MATCH);
  const entries = hits.flatMap((hit) =>
    all.filter(({ kind, id }) => kind === hit.kind && id === hit.id),
  );
  return { searched: true, entries };
}
