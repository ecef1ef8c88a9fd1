import type { ContentDb } from '../../../src/data/content-db';
import { readNovena } from '../../../src/data/novenas/novenas';
import { LOCKED_FEATURES } from '../../../src/domain/access';

export async function list(content: ContentDb): Promise<object[]> {
  async function describe({ id }: { id: string }) {
    const { days, ...novena } = (await readNovena(content, id))!;
    return { ...novena, kind: 'novena', premium: 'novenas' in LOCKED_FEATURES, steps: days };
  }
  const novenas = await content.selectFrom('novenas').select('id').orderBy('position').execute();
  return Promise.all(novenas.map(describe));
}
