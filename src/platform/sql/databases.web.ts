import { Asset } from 'expo-asset';

import contentAsset from '../../../assets/generated/content.db';
import manifest from '../../../assets/generated/content.json';
import { AlreadyOpenError, type Databases } from '../../ports/sql';

async function claimedHost() {
  if (!(await window.sqlHost.claim())) throw new AlreadyOpenError();
  return window.sqlHost;
}

export const databases: Databases = {
  userFile: {
    read: async () => (await claimedHost()).userFile.read(),
    setAside: async (name) => (await claimedHost()).userFile.setAside(name),
    listSetAside: async () => (await claimedHost()).userFile.listSetAside(),
    readSetAside: async (name) => (await claimedHost()).userFile.readSetAside(name),
    eraseSetAside: async () => (await claimedHost()).userFile.eraseSetAside(),
  },

  async openUser() {
    const driver = await (await claimedHost()).openUser();
    // Otherwise a browser that is short of space may clear the only copy of a journal.
    void navigator.storage.persist();
    return driver;
  },

  async openContent(onProgress) {
    const { version, bytes } = manifest;
    const url = Asset.fromModule(contentAsset).uri;
    return (await claimedHost()).openContent({ url, version, bytes }, onProgress);
  },
};
