import { DatabaseSync } from 'node:sqlite';

import { startTestApp } from '../../test/app';
import { testServices } from '../../test/services';
import { api, fromUser } from './api';
import { habitsApi } from './habits';
import './passage';

test('a write shows while the content is still downloading', async () => {
  const { databases } = testServices(new DatabaseSync(':memory:'));
  const openContent = () => new Promise(() => {});
  const { store, addHabit } = await startTestApp({
    services: { databases: { ...databases, openContent } },
  });
  const { habits } = habitsApi.endpoints;
  void store.dispatch(api.endpoints.passage.initiate('John 1:1'));
  await store.dispatch(habits.initiate());

  await addHabit('Angelus');
  await store.dispatch(api.util.getRunningQueryThunk('habits'));
  expect(habits.select()(store.getState()).data).toMatchObject([{ name: 'Angelus' }]);
});

test('a query that a write overtakes ends with what was written', async () => {
  const { store, addHabit } = await startTestApp();
  const [hasRead, mayEnd] = [Promise.withResolvers(), Promise.withResolvers()];
  const queryFn = fromUser(async (user) => {
    const habits = await user.selectFrom('habit').select('name').execute();
    hasRead.resolve();
    await mayEnd.promise;
    return habits;
  });
  api.injectEndpoints({ endpoints: (build) => ({ slowNames: build.query({ queryFn }) }) });
  const names = store.dispatch(api.endpoints.slowNames.initiate());

  await hasRead.promise;
  await addHabit('Angelus');
  mayEnd.resolve();
  expect((await names).data).toEqual([{ name: 'Angelus' }]);
});
