import { DatabaseSync } from 'node:sqlite';

import { startTestApp } from '../../test/app';
import { fakePhone } from '../../test/fake-phone';
import { testServices } from '../../test/services';
import { saveDatabaseFile } from './recovery';

test.each([
  [{ isOwner: false }, 0],
  [{ isOwner: true }, 2],
  [{ hasPasscode: false }, 2],
])('a phone staged as %j hands over %i database files', async (stage, count) => {
  const phone = fakePhone();
  phone.stage(stage);
  const { databases, files } = testServices(new DatabaseSync(':memory:'));
  const bytes = async () => new Uint8Array(1);
  Object.assign(databases.userFile, { read: bytes, readSetAside: bytes });
  const { store } = await startTestApp({ services: { phone, databases, files } });

  const results = await Promise.allSettled(
    [undefined, 'set-aside.db'].map((name) => store.dispatch(saveDatabaseFile(name))),
  );
  expect(files.saved).toHaveLength(count);
  expect(results.filter(({ reason }) => /did not confirm/.test(reason))).toHaveLength(2 - count);
});
