import { existsSync, readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import type { ContentDb, ContentTables } from '../../src/data/content-db';
import { connect } from '../../src/data/kysely';
import { nodeDriver } from '../../src/platform/sql/node-driver';
import { CONTENT_DB_FILE, CONTENT_MANIFEST_FILE } from '../paths';
import { ContentError } from './content-error';

export interface ContentManifest {
  /** A short hash of `content.db`. */
  version: string;
  bytes: number;
  hasTexts: boolean;
}

export const isBuilt = () => existsSync(CONTENT_DB_FILE) && existsSync(CONTENT_MANIFEST_FILE);

function requireBuilt(): void {
  if (!isBuilt()) throw new ContentError('content.db has not been built. Run `npm run content`.');
}

export function readManifest(): ContentManifest {
  requireBuilt();
  return JSON.parse(readFileSync(CONTENT_MANIFEST_FILE, 'utf8')) as ContentManifest;
}

export function openBuiltContent(): ContentDb {
  requireBuilt();
  return connect<ContentTables>(nodeDriver(new DatabaseSync(CONTENT_DB_FILE, { readOnly: true })));
}
