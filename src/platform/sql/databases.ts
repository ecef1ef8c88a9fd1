import { ANDROID_FILES_PATH, IOS_LIBRARY_PATH, open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import type { Databases, SqlDriver, SqlRow } from '../../ports/sql';
import { contentUri } from './phone-content-file';
import { phoneUserFile } from './phone-user-file';

// Not Android's `databases` folder: expo-file-system could not set a damaged file aside there.
const USER_DB = {
  location: Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_FILES_PATH,
  name: 'user.db',
};

let userConnection: DB | undefined;

function closeUser() {
  userConnection?.close();
  userConnection = undefined;
}

// op-sqlite gives each connection one thread, so statements keep their order.
function phoneDriver(db: DB): SqlDriver {
  return {
    query: async (sql, parameters = []) =>
      (await db.execute(sql, [...parameters])).rows as SqlRow[],
    close: async () => db.close(),
  };
}

export const databases: Databases = {
  userFile: phoneUserFile(USER_DB, closeUser),

  async openUser() {
    // An attempt that failed has left its connection open.
    closeUser();
    userConnection = open({ ...USER_DB });
    const driver = phoneDriver(userConnection);
    // A write-ahead log would keep deleted text. This journal is emptied by every commit.
    await driver.query('PRAGMA journal_mode = TRUNCATE');
    await driver.query('PRAGMA synchronous = FULL');
    await driver.query('PRAGMA temp_store = MEMORY');
    return driver;
  },

  async openContent() {
    const path = decodeURIComponent(new URL(await contentUri()).pathname);
    const slash = path.lastIndexOf('/');
    const driver = phoneDriver(
      open({ location: path.slice(0, slash), name: path.slice(slash + 1), readOnly: true }),
    );
    // Android gives SQLite no folder for the temporary files of a large sort.
    await driver.query('PRAGMA temp_store = MEMORY');
    return driver;
  },
};
