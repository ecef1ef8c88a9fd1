const LOCK_NAME = 'databases';

/** On a reload, the page that is leaving may hold the lock for a moment longer. */
const HANDOVER_MS = 1500;

function hold(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

/** Holds the lock until the page closes. False if another tab has it. */
export function takeTabLock(): Promise<boolean> {
  // A busy page can time out on a lock that is free, so the time limit never has the last word.
  return hold({ signal: AbortSignal.timeout(HANDOVER_MS) }).catch(() =>
    hold({ ifAvailable: true }),
  );
}
