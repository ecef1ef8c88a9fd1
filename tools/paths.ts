import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const CONTENT_DIR = path.join(ROOT, 'content');
export const TEXTS_LOCK_FILE = path.join(CONTENT_DIR, 'sources.tsv');
export const TEXTS_DIR = path.join(ROOT, '.texts');
export const GENERATED_DIR = path.join(ROOT, 'assets', 'generated');
export const CONTENT_DB_FILE = path.join(GENERATED_DIR, 'content.db');
export const CONTENT_MANIFEST_FILE = path.join(GENERATED_DIR, 'content.json');
export const CACHE_DIR = path.join(ROOT, '.cache');
