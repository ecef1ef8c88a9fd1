import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ContentError } from '../content/content-error';
import type { Source } from './sources';

const PARALLEL_DOWNLOADS = 6;
const REPORT_EVERY = 20;

/** Neither the mirror nor the network gave the texts. */
export class TextsUnavailableError extends ContentError {}

interface FetchOptions {
  textsDir: string;
  mirrorDir: string;
  report(line: string): void;
  /** How long a server may stay silent. A slow download that keeps moving is never cut off. */
  patienceMs?: number;
}

const matchesLock = (source: Source, bytes: Buffer) => hash('sha256', bytes) === source.sha256;

function readFrom(folder: string, source: Source): Buffer | null {
  const file = path.join(folder, source.file);
  return existsSync(file) ? readFileSync(file) : null;
}

function store(folder: string, source: Source, bytes: Buffer, origin: string): void {
  if (!matchesLock(source, bytes)) {
    throw new ContentError(`${source.file} from ${origin} does not have its locked SHA-256.`);
  }
  const file = path.join(folder, source.file);
  mkdirSync(path.dirname(file), { recursive: true });
  const temporary = path.join(folder, `${process.pid}.tmp`);
  writeFileSync(temporary, bytes);
  renameSync(temporary, file);
}

async function download(source: Source, stop: AbortSignal, patienceMs: number): Promise<Buffer> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(new Error('no answer')), patienceMs);
  try {
    const response = await fetch(source.url, { signal: AbortSignal.any([stop, silence.signal]) });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      timer.refresh();
    }
    return Buffer.concat(chunks);
  } catch (error) {
    const { message, cause } = error as Error & { cause?: { code?: string } };
    throw new TextsUnavailableError(
      `Could not download ${source.file} from ${source.url}: ${cause?.code ?? message}.\n` +
        'Check the connection, or set TEXTS_MIRROR to a folder that holds the texts.',
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Fills `textsDir` with every source, from the mirror or else from its address. */
export async function fetchTexts(
  sources: readonly Source[],
  { textsDir, mirrorDir, report, patienceMs = 8000 }: FetchOptions,
): Promise<void> {
  const queue: Source[] = [];
  for (const source of sources) {
    const held = readFrom(textsDir, source);
    if (held && matchesLock(source, held)) continue;
    const mirrored = readFrom(mirrorDir, source);
    if (mirrored) store(textsDir, source, mirrored, mirrorDir);
    else queue.push(source);
  }
  const total = queue.length;
  if (total === 0) return;

  report(`Downloading ${total} public-domain texts that are not in ${mirrorDir}.`);
  const stop = new AbortController();
  let done = 0;
  async function downloadFromQueue(): Promise<void> {
    for (let source = queue.shift(); source; source = queue.shift()) {
      store(textsDir, source, await download(source, stop.signal, patienceMs), source.url);
      done += 1;
      if (done % REPORT_EVERY === 0 || done === total) report(`Downloaded ${done} of ${total}.`);
    }
  }
  try {
    await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, downloadFromQueue));
  } finally {
    stop.abort();
  }
}
