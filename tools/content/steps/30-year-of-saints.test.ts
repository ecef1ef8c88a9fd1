import { DatabaseSync } from 'node:sqlite';

import { connect } from '../../../src/data/kysely';
import { eachDay } from '../../../src/domain/day';
import { nodeDriver } from '../../../src/platform/sql/node-driver';
import { step } from './30-year-of-saints';

function buildWithout(...dates) {
  const sqlite = new DatabaseSync(':memory:');
  sqlite.exec('CREATE TABLE saints (feastMonth INTEGER, feastDay INTEGER)');
  const insert = sqlite.prepare('INSERT INTO saints VALUES (?, ?)');
  for (const day of eachDay({ first: '2024-01-01', last: '2024-12-31' })) {
    if (!dates.includes(day.slice(5))) insert.run(day.slice(5, 7), day.slice(8));
  }
  const content = connect(nodeDriver(sqlite));
  return step.run({ sqlite, content, textsDir: null, contentDir: '', report() {} });
}

test('the build names each date that has no saint, the leap day too', async () => {
  await expect(buildWithout()).resolves.toBeUndefined();
  await expect(buildWithout('02-29', '12-31')).rejects.toThrow('on February 29, December 31');
});
