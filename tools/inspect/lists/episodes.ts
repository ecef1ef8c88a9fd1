import type { ContentDb } from '../../../src/data/content-db';
import { listEpisodes } from '../../../src/data/journey/episodes';

export async function list(content: ContentDb): Promise<object[]> {
  return (await listEpisodes(content)).map(({ position, citations, ...episode }) => ({
    ...episode,
    order: position,
    refs: citations,
  }));
}
