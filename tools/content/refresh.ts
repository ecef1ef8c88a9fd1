import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  CACHE_DIR,
  CONTENT_DB_FILE,
  CONTENT_DIR,
  CONTENT_MANIFEST_FILE,
  GENERATED_DIR,
  ROOT,
  TEXTS_DIR,
  TEXTS_LOCK_FILE,
} from '../paths';
import { fetchTexts, TextsUnavailableError } from '../texts/fetch-texts';
import { readSources } from '../texts/sources';
import { isBuilt } from './built';
import { inputsHash } from './inputs-hash';
import { loadModule, moduleNames } from './modules';
import type { ContentStep } from './step';
import { writeDatabase } from './write-database';

const STEPS_DIR = path.join(__dirname, 'steps');
const INPUTS_HASH_FILE = path.join(CACHE_DIR, 'content-inputs');

const report = (line: string) => console.error(line);

async function findTexts(optional: boolean): Promise<string | null> {
  const mirrorDir = path.resolve(ROOT, process.env.TEXTS_MIRROR ?? '../shared/texts');
  try {
    await fetchTexts(readSources(TEXTS_LOCK_FILE), { textsDir: TEXTS_DIR, mirrorDir, report });
    return TEXTS_DIR;
  } catch (error) {
    if (!(optional && error instanceof TextsUnavailableError)) throw error;
    report(`${error.message}\nGoing on without the Bible and its commentaries.`);
    return null;
  }
}

/** Builds `content.db` unless it is up to date. All that it says goes to standard error. */
export async function refreshContent({ withoutTextsOk }: { withoutTextsOk: boolean }) {
  const textsDir = await findTexts(withoutTextsOk);
  const inputs = await inputsHash(textsDir !== null);
  const lastInputs = existsSync(INPUTS_HASH_FILE) && readFileSync(INPUTS_HASH_FILE, 'utf8');
  if (isBuilt() && inputs === lastInputs) return { rebuilt: false };

  const steps = moduleNames(STEPS_DIR).map(
    (name) => loadModule<{ step: ContentStep }>(STEPS_DIR, name).step,
  );
  for (const folder of [GENERATED_DIR, CACHE_DIR]) mkdirSync(folder, { recursive: true });
  const manifest = await writeDatabase(CONTENT_DB_FILE, steps, {
    textsDir,
    contentDir: CONTENT_DIR,
    report,
  });
  writeFileSync(CONTENT_MANIFEST_FILE, `${JSON.stringify(manifest)}\n`);
  writeFileSync(INPUTS_HASH_FILE, inputs);
  report(`Built content.db ${manifest.version}, ${(manifest.bytes / 1e6).toFixed(1)} MB.`);
  return { rebuilt: true };
}
