import type { Phone } from '../ports/phone';

/** Decides when the app is locked and when to ask for the owner. */
export function lockKeeper({ deviceAuth, appSwitcher }: Phone, setLocked: (on: boolean) => void) {
  let asking = false;

  async function unlock() {
    if (asking) return;
    asking = true;
    try {
      // Only the owner can remove a passcode, and without one nobody could ever pass the check.
      const open =
        !(await deviceAuth.hasPasscode()) || (await deviceAuth.authenticate('Unlock the app'));
      if (open) setLocked(false);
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
