import type { ContentDb } from '../../../src/data/content-db';
import { listChaplets, readChaplet, readDevotion } from '../../../src/data/prayer/devotions';
import { LOCKED_FEATURES } from '../../../src/domain/access';
import { plainWording } from './prayers';

export async function list(content: ContentDb): Promise<object[]> {
  async function describe({ id }: { id: string }) {
    const devotion = await readDevotion(content, { kind: 'chaplet', id });
    return {
      ...(await readChaplet(content, id)),
      kind: 'chaplet',
      premium: 'chaplets' in LOCKED_FEATURES,
      steps: devotion?.steps.map(({ eyebrow, title, counter, intention, wording }) => ({
        part: eyebrow,
        title,
        counter,
        intention,
        ...plainWording(wording),
      })),
    };
  }
  return Promise.all((await listChaplets(content)).map(describe));
}
