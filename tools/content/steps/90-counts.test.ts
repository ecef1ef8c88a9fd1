import path from 'node:path';

import { contentFolder, question, saint } from '../../../test/authored';
import { writeDatabase } from '../write-database';
import { step as saints } from './30-saints';
import { step as dictionary } from './31-dictionary';
import { step as trivia } from './32-trivia';
import { step as novenas } from './40-novenas';
import { step as counts } from './90-counts';

test('the build names each collection that is short, and each book without a question', async () => {
  const { message } = await writeDatabase(
    path.join(contentFolder({}), 'content.db'),
    [saints, dictionary, trivia, novenas, counts],
    {
      textsDir: null,
      contentDir: contentFolder({
        'saints/a.yaml': [saint('a')],
        'trivia/a.yaml': [question('a')],
      }),
      report() {},
    },
  ).catch((error) => error);
  const problems = message.split('\n');
  expect(problems.slice(0, 5)).toEqual([
    'content/saints: needs 450 items, has 1',
    'content/dictionary: needs 2500 items, has 0',
    'content/trivia: needs 2100 items, has 1',
    'content/novenas: needs 108 items, has 0',
    'content/trivia: no question cites Genesis',
  ]);
  expect(problems).not.toContain('content/trivia: no question cites John');
});
