import { existsSync } from 'node:fs';
import path from 'node:path';

import { plural } from '../../src/domain/plural';
import { CONTENT_DIR } from '../paths';
import { checkCollection, type Collection } from './authored/collection';
import { formatProblem, type Place } from './authored/problems';
import { openBuiltContent, readManifest } from './built';
import { ContentError, exitWith } from './content-error';
import { loadModule, moduleNames } from './modules';

const COLLECTIONS_DIR = path.join(__dirname, 'collections');

async function main([name = '', ...paths]: string[]): Promise<void> {
  const names = moduleNames(COLLECTIONS_DIR);
  if (!names.includes(name)) {
    throw new ContentError(`Usage: npm run -s content:check -- ${names.join('|')} [FILE...]`);
  }
  const files = paths.map((file) => `${name}/${path.basename(file)}`);
  const absent = files.find((file) => !existsSync(path.join(CONTENT_DIR, file)));
  if (absent) throw new ContentError(`There is no file content/${absent}.`);

  const bible = readManifest().hasTexts ? openBuiltContent() : null;
  if (!bible) console.log('content.db has no Bible, so keywords are not looked up.');
  const { collection } = loadModule<{ collection: Collection<unknown> }>(COLLECTIONS_DIR, name);
  const reading = await checkCollection(collection, { contentDir: CONTENT_DIR, bible });

  const isNamed = ({ file }: Place) => files.length === 0 || files.includes(file);
  const problems = reading.problems.filter(isNamed);
  for (const problem of problems) console.log(formatProblem(problem));
  const count = plural(reading.entries.filter(isNamed).length, 'well-formed item');
  const ofAll = files.length > 0 ? ` (${reading.entries.length} in all files)` : '';
  console.log(`${name}: ${count}${ofAll}, ${plural(problems.length, 'problem')}.`);
  if (problems.length > 0) process.exitCode = 1;
}

main(process.argv.slice(2)).catch(exitWith);
