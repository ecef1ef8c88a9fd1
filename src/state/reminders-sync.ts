import { shallowEqual } from 'react-redux';

import { listReminders } from '../data/reminders/reminders';
import { stampAt } from '../domain/moment';
import { planAlarms } from '../domain/reminders/alarms';
import type { Phone, Reminders } from '../ports/phone';
import { api, messageOf } from './api';
import { REMINDER_TAGS, remindersApi } from './reminders';
import { session } from './session';
import type { AppThunk, createStore, RootState } from './store';

/** Long enough for a tick, or the first screen, to be drawn before the database is read. */
const SETTLE_MS = 1000;

// Reads nothing. It runs again after each write that matters, which its request's id shows.
const { reminderWrites } = api.injectEndpoints({
  endpoints: (build) => ({
    reminderWrites: build.query<null, void>({
      queryFn: () => ({ data: null }),
      providesTags: REMINDER_TAGS,
    }),
  }),
}).endpoints;

function rescheduler(system: Reminders): AppThunk {
  let pending: string | undefined;
  let hadNone = false;
  return async (dispatch, getState, { services, user }) => {
    const { ready, settings } = getState().session;
    if (!ready) return;
    const now = services.clock.now();
    const reminders = await listReminders(await user(), stampAt(now, settings.dayEndsAt).day);
    // On a new phone, the first reminders come from a backup.
    if (hadNone && reminders.length > 0) {
      await dispatch(remindersApi.endpoints.askToRemind.initiate());
    }
    hadNone = reminders.length === 0;

    const alarms = (await system.isAllowed()) ? planAlarms(reminders, now, settings) : [];
    const wanted = JSON.stringify([alarms, now.utcOffsetMinutes]);
    if (wanted === pending) return;
    pending = undefined;
    await system.replaceAll(alarms);
    pending = wanted;
  };
}

/** Keeps the system's pending notifications true to the records, for as long as the app runs. */
export function followReminders(store: ReturnType<typeof createStore>, phone: Phone) {
  const reschedule = rescheduler(phone.reminders);
  const selectWrites = reminderWrites.select();
  const causesIn = (state: RootState) => [
    selectWrites(state).requestId,
    session.selectors.selectToday(state),
    state.session.moment.utcOffsetMinutes,
    state.session.settings,
    state.session.ready,
  ];
  let causes: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue = Promise.resolve();

  function flush() {
    clearTimeout(timer);
    queue = queue
      .then(() => store.dispatch(reschedule))
      .catch((error: unknown) => {
        const notice = `Your reminders could not be set. ${messageOf(error)}`;
        store.dispatch(session.actions.noticeShown(notice));
      });
  }

  store.subscribe(() => {
    const latest = causesIn(store.getState());
    if (shallowEqual(causes, latest)) return;
    causes = latest;
    clearTimeout(timer);
    timer = setTimeout(flush, SETTLE_MS);
  });
  phone.appSwitcher.subscribe((event) => {
    // Timers stop in the background, and the permission may be changed there.
    if (event === 'left') flush();
    else store.dispatch(api.util.invalidateTags(['Reminders']));
  });
  void store.dispatch(reminderWrites.initiate());
}
