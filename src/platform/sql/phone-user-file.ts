import { Directory, File } from 'expo-file-system';

import type { UserFileKeeper } from '../../ports/sql';

/** Files that are set aside stay beside `user.db`, and so out of the system's backups with it. */
export function phoneUserFile(
  { location, name }: { location: string; name: string },
  close: () => void,
): UserFileKeeper {
  const home = `file://${encodeURI(location)}`;
  const folder = () => new Directory(home, 'set-aside');
  return {
    read: () => new File(home, name).bytes(),

    async setAside(newName) {
      close();
      folder().create({ idempotent: true });
      await new File(home, name).move(new File(folder(), newName));
      const journal = new File(home, `${name}-journal`);
      if (journal.size) await journal.move(new File(folder(), `${newName}-journal`));
    },

    listSetAside: async () => (folder().exists ? folder().list() : []).map((file) => file.name),

    readSetAside: (keptName) => new File(folder(), keptName).bytes(),

    async eraseSetAside() {
      if (folder().exists) folder().delete();
    },
  };
}
