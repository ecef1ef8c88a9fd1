import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '../ports/files';

/** On Android the receiving app may go on reading the file after the share sheet has closed. */
const ANDROID_GRACE_MS = 5 * 60_000;

const outbox = () => new Directory(Paths.cache, 'outbox');

let sweep: ReturnType<typeof setTimeout> | undefined;

async function clearCopies() {
  clearTimeout(sweep);
  if (outbox().exists) outbox().delete();
}

export const deviceFiles: Files = {
  async save({ name, mimeType, contents }) {
    await clearCopies();
    outbox().create();
    try {
      const copy = new File(outbox(), name);
      await copy.write(contents);
      // iOS goes by the extension. Given another type, expo-sharing would keep a copy of its own.
      await shareAsync(copy.uri, Platform.OS === 'android' ? { mimeType } : {});
      return 'offered';
    } finally {
      sweep = setTimeout(clearCopies, Platform.OS === 'android' ? ANDROID_GRACE_MS : 0);
    }
  },

  async choose(read) {
    // Any type: a file that has lost its extension must still be offered.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    try {
      return await read(file);
    } finally {
      // iOS hands over a temporary copy, and Android the person's own file.
      if (Platform.OS === 'ios') file.delete();
    }
  },

  clearCopies,
};
