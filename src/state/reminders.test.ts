import { startTestApp } from '../../test/app';
import { fakeFiles } from '../../test/fake-files';
import { fakePhone } from '../../test/fake-phone';
import { findReminderRoute } from '../widgets/reminder-route';
import { chooseBackup, eraseAllData, exportBackup, restoreBackup } from './backup';
import { habitsApi } from './habits';
import { remindersApi } from './reminders';
import { followReminders } from './reminders-sync';
import { settingsApi } from './settings';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const THURSDAY = '2027-01-14';
const { setTick, setArchived, deleteHabit } = habitsApi.endpoints;

async function start() {
  const [phone, files] = [fakePhone(), fakeFiles()];
  const replaceAll = jest.spyOn(phone.reminders, 'replaceAll');
  const app = await startTestApp({ services: { phone, files } });
  followReminders(app.store, phone);
  const pending = () => jest.advanceTimersByTimeAsync(3000).then(() => phone.state.pending);
  const remind = (owner, time) => app.call(remindersApi.endpoints.setReminder, { owner, time });
  async function remindOf(name, time, fields = {}) {
    await app.addHabit(name, fields);
    await remind({ habitId: name }, time);
    return pending();
  }
  await pending();
  return { ...app, ...app.store, phone, files, replaceAll, pending, remind, remindOf };
}

async function remindOfRuns(app) {
  app.sqlite.exec(`
    INSERT INTO novenaRun (id, devotionId, startDay, status, intention)
      VALUES ('n', 'st-peregrine', '${THURSDAY}', 'active', 'For Anna’s surgery');
    INSERT INTO planRun (id, planId, startDay, current) VALUES ('p', 'gospels', '${THURSDAY}', 1)`);
  await app.remind({ novenaRunId: 'n' }, '19:00');
  await app.remind({ planRunId: 'p' }, '20:00');
  return app.pending();
}

test('permission is asked with the first reminder, and a refusal keeps it for later', async () => {
  const app = await start();
  expect(app.phone.state.permission).toBe('unasked');
  app.phone.stage({ answer: 'refused' });
  expect(await app.remindOf('Angelus', '12:00')).toEqual([]);
  expect(app.phone.state.permission).toBe('refused');

  app.phone.leave();
  await app.pending();
  app.phone.stage({ permission: 'allowed' });
  app.phone.comeBack();
  expect(await app.pending()).toMatchObject([{ title: 'Angelus', time: '12:00' }]);
});

test('a time can be changed or removed, and one that is no time is refused', async () => {
  const app = await start();
  await app.remindOf('Angelus', '12:00');
  await app.remind({ habitId: 'Angelus' }, '18:00');
  await expect(app.remind({ habitId: 'Angelus' }, '24:30')).rejects.toMatchObject({
    refused: true,
  });
  expect(await app.pending()).toMatchObject([{ time: '18:00' }]);
  await app.remind({ habitId: 'Angelus' }, null);
  expect(await app.pending()).toEqual([]);
});

test('a tick silences today once it is drawn or the app is left, and a new day undoes that', async () => {
  const app = await start();
  const daily = await app.remindOf('Angelus', '12:00');
  await app.call(setTick, { habitId: 'Angelus', day: THURSDAY, done: true });
  await jest.advanceTimersByTimeAsync(100);
  expect(app.phone.state.pending).toBe(daily);

  app.phone.leave();
  await jest.advanceTimersByTimeAsync(0);
  const days = app.phone.state.pending.map(({ days }) => days.weekday ?? days.date);
  expect(days.slice(0, 8)).toEqual([5, 6, 0, 1, 2, 3, '2027-01-21', '2027-01-28']);

  app.clock.moveTo('2027-01-15T00:00-05:00');
  expect(await app.pending()).toEqual(daily);
});

test('a write that changes no alarm leaves the system alone', async () => {
  const app = await start();
  await app.remindOf('Angelus', '12:00');
  app.replaceAll.mockClear();
  await app.addHabit('Rosary');
  await app.call(setTick, { habitId: 'Rosary', day: THURSDAY, done: true });
  await app.pending();
  expect(app.replaceAll).not.toHaveBeenCalled();
});

test('a noon reminder set in New York is set again for noon in Rome', async () => {
  const app = await start();
  await app.remindOf('Angelus', '12:00');
  app.replaceAll.mockClear();
  app.clock.moveTo('2027-01-14T23:30+01:00');
  expect(await app.pending()).toMatchObject([{ time: '12:00', days: { kind: 'daily' } }]);
  expect(app.replaceAll).toHaveBeenCalledTimes(1);
});

test('importing an archived habit and a live one over others schedules only the live one', async () => {
  const old = await start();
  await old.remindOf('Live', '07:00');
  await old.remindOf('Archived', '08:00');
  await old.call(setArchived, { id: 'Archived', archived: true });
  await old.dispatch(exportBackup());

  const [used, brandNew] = [await start(), await start()];
  await used.remindOf('Other', '12:00');
  for (const app of [used, brandNew]) {
    const text = old.files.saved[0].contents;
    app.files.chosen = new Blob([text]);
    await app.dispatch(restoreBackup((await app.dispatch(chooseBackup())).backup));
    expect(await app.pending()).toMatchObject([{ title: 'Live' }]);
  }
});

test('deleting a habit cancels its reminder, and Erase cancels them all', async () => {
  const app = await start();
  await app.remindOf('Angelus', '12:00');
  await app.remindOf('Rosary', '20:00');
  await app.call(deleteHabit, 'Angelus');
  expect(await app.pending()).toMatchObject([{ title: 'Rosary' }]);
  await app.dispatch(eraseAllData());
  expect(await app.pending()).toEqual([]);
});

test('a novena and a plan ring until they end', async () => {
  const app = await start();
  expect(await remindOfRuns(app)).toMatchObject([{ time: '19:00' }, { time: '20:00' }]);
  app.sqlite.exec(`
    UPDATE novenaRun SET status = 'abandoned', endedDay = '${THURSDAY}';
    UPDATE planRun SET completedDay = '${THURSDAY}'`);
  app.phone.comeBack();
  expect(await app.pending()).toEqual([]);
});

test('the system is told no intention or novena, and under the app lock no habit', async () => {
  const app = await start();
  await app.remindOf('Stay sober', '18:00');
  expect(JSON.stringify(await remindOfRuns(app))).not.toMatch(/Anna|surgery|peregrine/i);
  await app.call(settingsApi.endpoints.changeSettings, { appLock: true });
  expect(await app.pending()).toHaveLength(3);
  expect(JSON.stringify(await app.pending())).not.toMatch(/sober|novena/i);
});

test('a tap opens the prayer, with the readings of the day on which it is tapped', async () => {
  const app = await start();
  await app.remindOf('Fast', '10:00');
  await app.remindOf('Scripture', '11:00', { link: 'scripture' });
  await app.remindOf('Angelus', '12:00', { link: 'prayer:angelus' });
  const ids = [...(await remindOfRuns(app)).map(({ reminderId }) => reminderId), 'deleted'];
  app.clock.moveTo('2027-02-02T11:00-05:00');
  expect(await Promise.all(ids.map((id) => app.dispatch(findReminderRoute(id))))).toEqual([
    '/',
    '/readings/2027-02-02',
    '/prayers/angelus',
    '/novenas/st-peregrine',
    '/plans/gospels',
    '/',
  ]);
});

test('a failure to schedule is shown, and tried again on coming back', async () => {
  const app = await start();
  await app.remindOf('Rosary', '20:00');
  app.replaceAll.mockRejectedValueOnce(new Error('Too many alarms.'));
  expect(await app.remindOf('Angelus', '12:00')).toHaveLength(1);
  expect(app.getState().session.notice.message).toMatch(/could not be set\. Too many alarms/);
  app.phone.comeBack();
  expect(await app.pending()).toHaveLength(2);
});
