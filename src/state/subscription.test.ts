import { startTestApp } from '../../test/app';
import { session } from './session';
import { restorePurchases, subscribe } from './subscription';

const isSubscriber = ({ store }) => session.selectors.selectIsSubscriber(store.getState());
const storedRows = ({ sqlite }) => sqlite.prepare('SELECT * FROM entitlement').all();
const offline = () => Promise.reject(new Error('offline'));

test('a subscription lasts a year, and restores only while it does', async () => {
  const app = await startTestApp({ at: '2027-01-14T09:00-05:00' });
  expect(await app.store.dispatch(restorePurchases())).toBe('refused');
  expect(await app.store.dispatch(subscribe())).toBe('completed');
  app.clock.moveTo('2028-01-14T08:59-05:00');
  expect(await app.store.dispatch(restorePurchases())).toBe('completed');
  expect(isSubscriber(app)).toBe(true);
  app.clock.moveTo('2028-01-14T09:00-05:00');
  expect(isSubscriber(app)).toBe(false);
  expect(await app.store.dispatch(restorePurchases())).toBe('refused');
});

test.each([
  ['refused', async () => ({ outcome: 'refused' })],
  ['cancelled', async () => ({ outcome: 'cancelled' })],
  ['failed', offline],
])('a %s purchase changes nothing', async (outcome, purchase) => {
  const createEntitlementService = () => ({ getEntitlement: offline, purchase });
  const app = await startTestApp({ services: { createEntitlementService } });
  expect(await app.store.dispatch(subscribe())).toBe(outcome);
  expect(storedRows(app)).toHaveLength(0);
  expect(isSubscriber(app)).toBe(false);
});

test('a failed check keeps the last known entitlement', async () => {
  const { store, sqlite } = await startTestApp();
  await store.dispatch(subscribe());
  const createEntitlementService = () => ({ getEntitlement: offline });
  expect(isSubscriber(await startTestApp({ sqlite, services: { createEntitlementService } }))).toBe(
    true,
  );
});
