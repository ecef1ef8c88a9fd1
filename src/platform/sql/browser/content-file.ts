import { createConnection } from './connection';
import { lazyPool } from './pool';

export interface ContentSource {
  url: string;
  version: string;
  bytes: number;
}

type OnProgress = (fraction: number) => void;

export type ContentFile = ReturnType<typeof contentFile>;

/** Gives a function that reads the next chunk, and throws unless the whole file arrives. */
async function download({ url, bytes }: ContentSource, onProgress: OnProgress) {
  // The pool keeps the file, so a copy in the HTTP cache would only double its size on disk.
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok || !response.body) {
    throw new Error(`The texts could not be downloaded (status ${response.status}).`);
  }
  const reader = response.body.getReader();
  let received = 0;
  let reportedPercent = -1;

  return async () => {
    const { value: chunk } = await reader.read();
    received += chunk?.byteLength ?? 0;
    if (chunk ? received > bytes : received < bytes) {
      throw new Error('The texts did not arrive whole.');
    }
    const percent = Math.floor((received / bytes) * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      // Progress has its own channel, so waiting keeps it from arriving after the result.
      await onProgress(percent / 100);
    }
    return chunk;
  };
}

export function contentFile() {
  // A pool of its own: `importDb` does not reserve the slot that it is writing, so in a shared
  // pool a journal that was opened meanwhile would be given the same one.
  const getPool = lazyPool('content', 1);
  const { connect, query, close } = createConnection();
  let opening: Promise<void> | undefined;

  async function open(source: ContentSource, onProgress: OnProgress) {
    const pool = await getPool();
    const name = `/content-${source.version}.db`;
    if (!pool.getFileNames().includes(name)) {
      close();
      for (const oldVersion of pool.getFileNames()) pool.unlink(oldVersion);
      // The file gets its name only after its last byte, so half a copy is never found above.
      await pool.importDb(name, await download(source, onProgress));
    }
    connect(() => new pool.OpfsSAHPoolDb(`file:${name}?immutable=1`));
    query('PRAGMA temp_store = MEMORY');
  }

  return {
    warmUp: async () => void (await getPool()),
    open: (source: ContentSource, onProgress: OnProgress) =>
      (opening ??= open(source, onProgress).finally(() => (opening = undefined))),
    query,
    close,
  };
}
