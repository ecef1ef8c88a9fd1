import type { ContentDb } from '../../../src/data/content-db';
import { jsonList } from '../json-list';

export async function list(content: ContentDb): Promise<object[]> {
  const saints = await content.selectFrom('saints').selectAll().orderBy('position').execute();
  const links = await content.selectFrom('saintCelebrations').selectAll().execute();
  const linksBySaint = Map.groupBy(links, ({ saintId }) => saintId);
  return saints.map(({ position, ...saint }) => ({
    ...saint,
    patronage: jsonList(saint.patronage).join(', '),
    aliases: jsonList(saint.aliases),
    celebrations: (linksBySaint.get(saint.id) ?? []).map(({ celebrationId }) => celebrationId),
  }));
}
