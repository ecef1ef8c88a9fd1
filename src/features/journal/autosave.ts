const SAVE_WITHIN_MS = 300;
const RETRY_AFTER_MS = 3000;

export interface SaveState {
  unsaved: boolean;
  /** Why the last write failed, until one succeeds. */
  failure: string | null;
}

/**
 * Writes the latest draft soon after each change, however steadily the changes come, and one
 * write at a time. `write` answers with the reason for a failure, or null.
 */
export function createAutosave<Draft>(
  initial: Draft,
  write: (draft: Draft) => Promise<string | null>,
  report: (state: SaveState) => void,
) {
  let latest = initial;
  let stored = initial;
  let failure: string | null = null;
  let paused = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue = Promise.resolve(true);

  function saveAfter(delay: number) {
    timer ??= setTimeout(flush, delay);
  }

  async function writeLatest() {
    if (paused || latest === stored) return true;
    const draft = latest;
    failure = await write(draft);
    if (failure === null) stored = draft;
    else saveAfter(RETRY_AFTER_MS);
    report({ unsaved: latest !== stored, failure });
    return failure === null;
  }

  /** Whether every change made so far is now stored. */
  function flush() {
    clearTimeout(timer);
    timer = undefined;
    return (queue = queue.then(writeLatest));
  }

  return {
    flush,
    read: () => latest,
    change(fields: Partial<Draft>) {
      if (latest === stored) report({ unsaved: true, failure });
      latest = { ...latest, ...fields };
      saveAfter(SAVE_WITHIN_MS);
    },
    /** Resolves once no write is under way. */
    pause() {
      paused = true;
      return flush();
    },
    resume() {
      paused = false;
      return flush();
    },
  };
}

export type Autosave<Draft> = ReturnType<typeof createAutosave<Draft>>;
