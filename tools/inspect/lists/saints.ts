import type { ContentDb } from '../../../src/data/content-db';
import { listSaints, readSaint } from '../../../src/data/library/saints';

export async function list(content: ContentDb): Promise<object[]> {
  const links = await content.selectFrom('saintCelebrations').selectAll().execute();
  async function describe({ id }: { id: string }) {
    const saint = (await readSaint(content, id))!;
    return {
      ...saint,
      patronage: saint.patronage.join(', '),
      bio: saint.bio.join('\n'),
      celebrations: links.filter(({ saintId }) => saintId === id).map((link) => link.celebrationId),
    };
  }
  return Promise.all((await listSaints(content)).map(describe));
}
