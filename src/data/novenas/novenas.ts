import type { Novena } from '../../domain/novenas/novena';
import type { ContentDb } from '../content-db';

export async function readNovena(content: ContentDb, id: string): Promise<Novena | null> {
  const [novena, days] = await Promise.all([
    content.selectFrom('novenas').selectAll().where('id', '=', id).executeTakeFirst(),
    content
      .selectFrom('novenaDays')
      .select(['number', 'theme', 'citation', 'meditation', 'prayer'])
      .where('novenaId', '=', id)
      .orderBy('number')
      .execute(),
  ]);
  return novena ? { ...novena, needs: JSON.parse(novena.needs) as string[], days } : null;
}
