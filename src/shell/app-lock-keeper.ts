import { confirmOwner, type Phone } from '../ports/phone';

/** Decides when the app is locked and when to ask for the owner. */
export function lockKeeper({ deviceAuth, appSwitcher }: Phone, setLocked: (on: boolean) => void) {
  let asking = false;

  async function unlock() {
    if (asking) return;
    asking = true;
    try {
      if (await confirmOwner(deviceAuth, 'Unlock the app')) setLocked(false);
    } catch {
      // The cover stays, and its button asks again.
    } finally {
      asking = false;
    }
  }

  /** Locks on leaving, so that the cover is already drawn on coming back. */
  function watch() {
    let askOnReturn = false;
    return appSwitcher.subscribe((event) => {
      if (event === 'left') {
        // Android's passcode screen is another activity: coming back from it must not ask again.
        askOnReturn = !asking;
        setLocked(true);
      } else if (askOnReturn) {
        void unlock();
      }
    });
  }

  return { unlock, watch };
}
