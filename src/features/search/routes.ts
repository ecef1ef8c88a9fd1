import type { Href } from 'expo-router';

import type { Jump } from '../../domain/search/jump';
import type { EntryHit, Hit } from '../../domain/search/results';
import { readerRoute } from '../../widgets/reader-route';

const FOLDERS: Record<EntryHit['kind'], string> = {
  saint: 'saints',
  dictionary: 'dictionary',
  novena: 'novenas',
  chaplet: 'chaplets',
  prayer: 'prayers',
};

export const hitRoute = (hit: Hit): Href =>
  'key' in hit ? readerRoute(hit.key) : `/${FOLDERS[hit.kind]}/${hit.id}`;

export function jumpRoute(jump: Jump): Href {
  if (jump.kind === 'passage') return { pathname: '/passage', params: { ref: jump.title } };
  return jump.kind === 'book' ? `/bible/${jump.slug}` : `/${jump.slug}`;
}
