// These are plain files beside the pool, which takes in only what looks like a database.
const FOLDER = 'set-aside';

const root = () => navigator.storage.getDirectory();
const folder = async () => (await root()).getDirectoryHandle(FOLDER, { create: true });

export async function writeSetAside(name: string, bytes: Uint8Array<ArrayBuffer>) {
  const file = await (await folder()).getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  await stream.write(bytes);
  await stream.close();
}

export const listSetAside = async () => Array.fromAsync((await folder()).keys());

export async function readSetAside(name: string) {
  const file = await (await (await folder()).getFileHandle(name)).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

export async function eraseSetAside() {
  await (await root()).removeEntry((await folder()).name, { recursive: true });
}
