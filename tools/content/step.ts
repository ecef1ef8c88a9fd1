import type { DatabaseSync } from 'node:sqlite';

import type { ContentDb } from '../../src/data/content-db';

export interface Build {
  sqlite: DatabaseSync;
  /** The same connection as `sqlite`, for the app's own queries over what earlier steps wrote. */
  content: ContentDb;
  /** The folder of public-domain texts, or null when they could not be had. */
  textsDir: string | null;
  contentDir: string;
  report(line: string): void;
}

/** Each file in `steps/` exports one as `step`. They run in file-name order. */
export interface ContentStep {
  name: string;
  run(build: Build): void | Promise<void>;
}
