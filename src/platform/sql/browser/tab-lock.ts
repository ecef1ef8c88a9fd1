const LOCK_NAME = 'databases';

/** On a reload, the page that is leaving holds the lock a little longer, or long on a busy device. */
const HANDOVER_MS = 8000;

const otherTabs = new BroadcastChannel(LOCK_NAME);

/** Resolves to true, and keeps the lock, if it is granted before `options.signal` aborts. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        if (lock === null || options.signal?.aborted) return undefined;
        resolve(true);
        return new Promise(() => {});
      })
      .then(() => resolve(false), reject);
  });
}

/** Holds the lock until the page closes. False if another tab has it. */
export async function takeTabLock(): Promise<boolean> {
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), HANDOVER_MS);

  // A tab that keeps the lock replies "held". The reply itself ends the wait, because Chromium can
  // ignore an abort that comes just after the request, and leave the request pending.
  const otherTabReply = new Promise<false>((resolve) => {
    otherTabs.onmessage = ({ data }) => {
      if (data !== 'held') return;
      abortController.abort();
      resolve(false);
    };
  });
  otherTabs.postMessage('wanted');
  const queuedRequest = requestLock({ signal: abortController.signal }).catch(() => false);

  // A busy page can time out on a free lock, so a failed wait is followed by one more request.
  const isHeld =
    (await Promise.race([queuedRequest, otherTabReply])) ||
    (await requestLock({ ifAvailable: true }));
  if (isHeld) otherTabs.onmessage = () => otherTabs.postMessage('held');
  return isHeld;
}
