import { DatabaseSync } from 'node:sqlite';

import { connect } from '../src/data/kysely';
import type { UserTables } from '../src/data/user-db';
import { EVERY_DAY } from '../src/domain/habits/schedule';
import { nodeDriver } from '../src/platform/sql/node-driver';
import { api } from '../src/state/api';
import { followClock, openSession } from '../src/state/boot';
import { habitsApi } from '../src/state/habits';
import { createStore } from '../src/state/store';
import { fakeClock } from './fake-clock';
import { testServices } from './services';

const stores = [];
afterEach(() => stores.splice(0).forEach((store) => store.dispatch(api.util.resetApiState())));

/** The app's real store over real SQLite, with a clock that a test can move. */
export async function startTestApp({
  at = '2027-01-14T09:00-05:00',
  sqlite = new DatabaseSync(':memory:'),
  services = {},
} = {}) {
  const clock = fakeClock(at);
  const store = createStore({ ...testServices(sqlite, clock), ...services });
  stores.push(store);
  store.dispatch(followClock());
  await store.dispatch(openSession());

  /** Runs an endpoint afresh. A failure rejects with its `Failure`. */
  const call = (endpoint, arg?) =>
    store.dispatch(endpoint.initiate(arg, { forceRefetch: true, subscribe: false })).unwrap();

  async function addHabit(name, fields = {}) {
    const habit = {
      id: name,
      name,
      category: 'prayer',
      link: null,
      schedule: EVERY_DAY,
      ...fields,
    };
    await call(habitsApi.endpoints.saveHabit, habit);
    return habit;
  }

  return { store, clock, sqlite, user: connect<UserTables>(nodeDriver(sqlite)), call, addHabit };
}
