import { parseArgs } from 'node:util';

import { exitWith } from './content-error';
import { refreshContent } from './refresh';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { 'without-texts-ok': { type: 'boolean', default: false } },
  });
  const { rebuilt } = await refreshContent({ withoutTextsOk: values['without-texts-ok'] });
  if (!rebuilt) console.error('content.db is up to date.');
}

main().catch(exitWith);
