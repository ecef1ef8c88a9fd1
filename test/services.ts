import { DatabaseSync } from 'node:sqlite';

import { localEntitlementService } from '../src/data/entitlement';
import { nodeDriver } from '../src/platform/sql/node-driver';
import type { Clock } from '../src/ports/clock';
import type { Services } from '../src/state/services';
import { CONTENT_DB_FILE } from '../tools/paths';
import { fakeFiles } from './fake-files';

export const testServices = (sqlite: DatabaseSync, clock: Clock): Services => ({
  clock,
  files: fakeFiles(),
  voice: { findSpeaker: async () => null },
  phone: null,
  region: () => 'US',
  createEntitlementService: localEntitlementService,
  databases: {
    userFile: { listSetAside: async () => [], eraseSetAside: async () => {} },
    openUser: async () => nodeDriver(sqlite),
    openContent: async () => nodeDriver(new DatabaseSync(CONTENT_DB_FILE, { readOnly: true })),
  },
});
