const LOCK_NAME = 'databases';

/** On a reload, the page that is leaving holds the lock a little longer, or long on a busy device. */
const HANDOVER_MS = 8000;

const otherTabs = new BroadcastChannel(LOCK_NAME);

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
export async function takeTabLock(): Promise<boolean> {
  // A tab that is staying answers, and there is then no point in waiting.
  const waiting = new AbortController();
  otherTabs.onmessage = ({ data }) => data === 'held' && waiting.abort();
  otherTabs.postMessage('wanted');
  setTimeout(() => waiting.abort(), HANDOVER_MS);

  // A busy page can time out on a lock that is free, so the time limit never has the last word.
  const held = await hold({ signal: waiting.signal }).catch(() => hold({ ifAvailable: true }));
  if (held) otherTabs.onmessage = () => otherTabs.postMessage('held');
  return held;
}
