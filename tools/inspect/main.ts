import { once } from 'node:events';
import path from 'node:path';

import { openBuiltContent } from '../content/built';
import { ContentError, exitWith } from '../content/content-error';
import { loadModule, moduleNames } from '../content/modules';
import { refreshContent } from '../content/refresh';
import { UsageError, type InspectVerb } from './verb';

const VERBS_DIR = path.join(__dirname, 'verbs');

const loadVerb = (name: string) => loadModule<{ verb: InspectVerb }>(VERBS_DIR, name).verb;

function misuse(message: string, verbNames: string[]): ContentError {
  const usages = verbNames.map((name) => `  npm run -s inspect -- ${loadVerb(name).usage}`);
  return new ContentError([message, 'Usage:', ...usages].join('\n'));
}

async function openCurrentContent() {
  await refreshContent({ withoutTextsOk: true });
  return openBuiltContent();
}

async function main([name, ...args]: string[]): Promise<void> {
  const names = moduleNames(VERBS_DIR);
  if (name === undefined) throw misuse('Name a verb.', names);
  if (!names.includes(name)) throw misuse(`There is no verb "${name}".`, names);
  try {
    for await (const line of loadVerb(name).run(args, openCurrentContent)) {
      if (!process.stdout.write(`${JSON.stringify(line)}\n`)) await once(process.stdout, 'drain');
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const isMisuse = error instanceof UsageError || code?.startsWith('ERR_PARSE_ARGS');
    throw isMisuse ? misuse(message, [name]) : error;
  }
}

// A reader such as `head` may close the pipe once it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit(0);
});

main(process.argv.slice(2)).catch(exitWith);
