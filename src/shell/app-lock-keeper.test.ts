import { setImmediate as settle } from 'node:timers/promises';

import { fakePhone } from '../../test/fake-phone';
import { lockKeeper } from './app-lock-keeper';

function leftLocked() {
  const phone = fakePhone();
  const app = { phone, locked: false, asked: jest.spyOn(phone.deviceAuth, 'authenticate') };
  const keeper = lockKeeper(phone, (locked) => (app.locked = locked));
  keeper.watch();
  phone.leave();
  return Object.assign(app, keeper, { comeBack: () => settle(phone.comeBack()) });
}

test('leaving locks the app, and only its owner opens it', async () => {
  const app = leftLocked();
  app.phone.stage({ isOwner: false });
  await app.comeBack();
  expect(app.locked).toBe(true);
  app.phone.stage({ isOwner: true });
  await app.unlock();
  expect(app.locked).toBe(false);
});

test('removing the passcode locks nobody out', async () => {
  const app = leftLocked();
  app.phone.stage({ hasPasscode: false });
  await app.comeBack();
  expect(app.locked).toBe(false);
});

test('a check that throws leaves it locked, and can be tried again', async () => {
  const app = leftLocked();
  app.asked.mockRejectedValueOnce(new Error('No activity'));
  await app.comeBack();
  expect(app.locked).toBe(true);
  await app.unlock();
  expect(app.locked).toBe(false);
});

test.each([true, false])('a passcode screen that answers %s is not shown twice', async (passed) => {
  const app = leftLocked();
  app.asked.mockImplementation(async () => {
    app.phone.leave();
    return passed;
  });
  await app.comeBack();
  await app.comeBack();
  expect(app.asked).toHaveBeenCalledTimes(1);
  expect(app.locked).toBe(!passed);
});
