import type { ContentDb } from '../../../src/data/content-db';
import { findPrayers, readPrayer } from '../../../src/data/prayer/prayers';
import type { Wording } from '../../../src/domain/prayer/prayer';

export const plainWording = ({ english, latin }: Wording) => ({
  text: english.map(({ text }) => text).join('\n'),
  latin: latin?.map(({ text }) => text).join('\n'),
});

export async function list(content: ContentDb): Promise<object[]> {
  const book = await findPrayers(content, '');
  const prayers = await Promise.all(book.map(({ id }) => readPrayer(content, id)));
  return prayers
    .filter((prayer) => prayer !== null)
    .map(({ wording, ...prayer }) => ({ ...prayer, ...plainWording(wording) }));
}
