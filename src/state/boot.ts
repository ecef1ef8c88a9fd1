import { readEntitlement } from '../data/entitlement';
import { NewerDatabaseError } from '../data/migrations/migrate';
import { readSettings } from '../data/settings';
import { defaultSettings } from '../domain/settings';
import { AlreadyOpenError } from '../ports/sql';
import { api, messageOf, USER_TAGS } from './api';
import { session, type OpenFault } from './session';
import type { AppThunk } from './store';
import { checkEntitlement } from './subscription';

/** Puts on screen whatever `user.db` now holds: at launch, and after an import or an erase. */
export const reloadUserData = (): AppThunk => async (dispatch, _getState, context) => {
  const user = await context.user();
  const [stored, entitlement] = await Promise.all([readSettings(user), readEntitlement(user)]);
  // Asking for the region loads the locale tables, which is slow, and only a first launch needs it.
  const region = stored.calendar ? null : context.services.region();
  const settings = { ...defaultSettings(region), ...stored };
  context.writes += 1;
  dispatch(api.util.invalidateTags([...USER_TAGS]));
  dispatch(session.actions.opened({ settings, entitlement }));
};

function faultKind(error: unknown): OpenFault['kind'] {
  if (error instanceof AlreadyOpenError) return 'alreadyOpen';
  return error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
}

export const openSession = (): AppThunk => async (dispatch, _getState, context) => {
  const showFault = (error: unknown) =>
    void dispatch(
      session.actions.failedToOpen({ kind: faultKind(error), message: messageOf(error) }),
    );
  context.onDamage = showFault;
  try {
    await dispatch(reloadUserData());
  } catch (error) {
    return showFault(error);
  }
  // The app may have been closed while a share sheet still had its copy of a backup.
  await Promise.allSettled([dispatch(checkEntitlement()), context.services.files.clearCopies()]);
};

export const followClock =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { services }) =>
    services.clock.subscribe(() => dispatch(session.actions.clockMoved(services.clock.now())));
