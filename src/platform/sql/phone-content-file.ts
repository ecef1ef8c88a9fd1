import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import contentAsset from '../../../assets/generated/content.db';
import manifest from '../../../assets/generated/content.json';

async function assetUri() {
  const { localUri } = await Asset.fromModule(contentAsset).downloadAsync();
  if (!localUri) throw new Error('The library of texts is missing from the app.');
  return localUri;
}

/** Where expo-asset leaves its copy, it would hash all of it again at each launch. */
async function keptCopyUri() {
  const folder = new Directory(Paths.cache, 'content');
  const kept = new File(folder, `${manifest.version}.db`);
  if (!kept.exists || kept.size !== manifest.bytes) {
    if (folder.exists) folder.delete();
    folder.create();
    await new File(await assetUri()).move(kept);
  }
  return kept.uri;
}

/** iOS reads the file in the app's bundle. Android has to copy it out. */
export const contentUri = Platform.OS === 'ios' ? assetUri : keptCopyUri;
