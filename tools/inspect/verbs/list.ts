import path from 'node:path';

import type { ContentDb } from '../../../src/data/content-db';
import { loadModule, moduleNames } from '../../content/modules';
import { UsageError, type InspectVerb } from '../verb';

const LISTS_DIR = path.join(__dirname, '..', 'lists');

interface ListModule {
  list(content: ContentDb): Promise<object[]>;
}

export const verb: InspectVerb = {
  get usage() {
    return `list ${moduleNames(LISTS_DIR).join('|')}`;
  },
  async *run([name, ...rest], open) {
    if (name === undefined || rest.length > 0) throw new UsageError('Name one collection.');
    if (!moduleNames(LISTS_DIR).includes(name)) {
      throw new UsageError(`There is no collection "${name}".`);
    }
    yield* await loadModule<ListModule>(LISTS_DIR, name).list(await open());
  },
};
