import type { MassPart } from '../../domain/mass/order';
import type { Category, Guidance } from '../../domain/mercy/examination';
import type { ContentDb } from '../content-db';
import type { GuideTables } from './tables';

const listOf =
  <Item>(table: keyof GuideTables) =>
  async (content: ContentDb) => {
    const rows = await content.selectFrom(table).select('item').orderBy('position').execute();
    return rows.map(({ item }) => JSON.parse(item) as Item);
  };

export const listCategories = listOf<Category>('examinationCategory');
export const listGuidance = listOf<Guidance>('confessionGuidance');
export const listMassParts = listOf<MassPart>('massPart');
