// The library is a stand-in made from its types, so this tests our side of each call.
const mockPlatform = { OS: 'android' };
let mockLibrary;
jest.mock('react-native', () => ({ Platform: mockPlatform }));
jest.mock('expo-notifications', () => mockLibrary);

const alarm = (id) => ({
  id,
  reminderId: id,
  title: id,
  body: '',
  time: '12:00',
  days: { kind: 'daily' },
});
const shown = (id) => ({ request: { identifier: id, content: { data: { reminderId: id } } } });

function start(os = 'android') {
  const system = { pending: new Set(), most: 0, tray: [], importance: 6, last: null, tap: null };
  mockPlatform.OS = os;
  mockLibrary = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    getNotificationChannelAsync: async () => ({ importance: system.importance }),
    getPermissionsAsync: async () => ({ granted: true }),
    getAllScheduledNotificationsAsync: async () =>
      [...system.pending].map((identifier) => ({ identifier })),
    cancelScheduledNotificationAsync: async (id) => system.pending.delete(id),
    async scheduleNotificationAsync({ identifier }) {
      system.most = Math.max(system.most, system.pending.add(identifier).size);
    },
    getPresentedNotificationsAsync: async () => system.tray.map(shown),
    dismissNotificationAsync: async (id) => (system.tray = system.tray.filter((one) => one !== id)),
    getLastNotificationResponse: () => system.last,
    clearLastNotificationResponse: () => (system.last = null),
    addNotificationResponseReceivedListener(listener) {
      system.tap = listener;
      return { remove() {} };
    },
  };
  jest.resetModules();
  return { system, reminders: jest.requireActual('./reminders').reminders };
}

test('on Android, turning off the channel counts as a refusal', async () => {
  const { system, reminders } = start();
  expect(await reminders.isAllowed()).toBe(true);
  system.importance = mockLibrary.AndroidImportance.NONE;
  expect(await reminders.isAllowed()).toBe(false);
});

test('changing all 64 alarms never has more than 64 pending', async () => {
  const { system, reminders } = start('ios');
  const ids = (prefix) => Array.from({ length: 64 }, (_, index) => prefix + index);
  await reminders.replaceAll(ids('old').map(alarm));
  await reminders.replaceAll(ids('new').map(alarm));
  expect([...system.pending]).toEqual(ids('new'));
  expect(system.most).toBe(64);
});

test('what a removed reminder has shown is taken down, and with no alarms nothing is left', async () => {
  const { system, reminders } = start();
  system.tray = ['kept', 'removed'];
  await reminders.replaceAll([alarm('kept')]);
  expect(system.tray).toEqual(['kept']);
  await reminders.replaceAll([]);
  expect([...system.pending, ...system.tray]).toEqual([]);
});

test('the tap that launched the app is delivered once, and later taps after it', async () => {
  const { system, reminders } = start();
  const taps = [];
  const listen = () => reminders.onTap((id) => taps.push(id));
  system.last = { notification: shown('launch') };
  listen()();
  const stop = listen();
  await reminders.isAllowed();
  stop();
  listen();
  await reminders.isAllowed();
  system.tap({ notification: shown('later') });
  expect(taps).toEqual(['launch', 'later']);
});
