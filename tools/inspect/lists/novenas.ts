import type { ContentDb } from '../../../src/data/content-db';
import { LOCKED_FEATURES } from '../../../src/domain/access';
import { jsonList } from '../json-list';

export async function list(content: ContentDb): Promise<object[]> {
  const novenas = await content.selectFrom('novenas').selectAll().orderBy('position').execute();
  const days = await content.selectFrom('novenaDays').selectAll().orderBy('number').execute();
  const daysByNovena = Map.groupBy(days, ({ novenaId }) => novenaId);
  return novenas.map(({ position, ...novena }) => ({
    ...novena,
    kind: 'novena',
    premium: 'novenas' in LOCKED_FEATURES,
    needs: jsonList(novena.needs),
    steps: daysByNovena.get(novena.id)?.map(({ novenaId, ...day }) => day),
  }));
}
