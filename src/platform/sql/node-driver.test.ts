import { DatabaseSync } from 'node:sqlite';

import { sqlContract } from '../../../test/sql-contract';
import { nodeDriver } from './node-driver';

test.each(Object.entries(sqlContract))('the node driver %s', (_, check) =>
  check(nodeDriver(new DatabaseSync(':memory:'))),
);
