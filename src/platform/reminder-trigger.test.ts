import { triggerOf } from './reminder-trigger';

const TYPES = { DAILY: 'daily', WEEKLY: 'weekly', YEARLY: 'yearly', CALENDAR: 'calendar' };
const once = { kind: 'once', date: '2027-01-21' };

test.each([
  ['ios', { kind: 'daily' }, { type: 'daily' }],
  ['ios', { kind: 'weekly', weekday: 0 }, { type: 'weekly', weekday: 1 }],
  ['ios', once, { type: 'calendar', year: 2027, month: 1, day: 21 }],
  ['android', { kind: 'weekly', weekday: 6 }, { type: 'weekly', weekday: 7 }],
  ['android', once, { type: 'yearly', month: 0, day: 21 }],
])('%s is given %j as a wall-clock time, with no instant or zone', (system, days, trigger) => {
  expect(triggerOf({ time: '12:05', days }, system, TYPES)).toEqual({
    ...trigger,
    hour: 12,
    minute: 5,
    channelId: 'reminders',
  });
});
