import { readFileSync } from 'node:fs';

import { parseBackup } from './parse';

const TEXT = readFileSync('test/fixtures/version-1.backup', 'utf8');

const parse = (contents) => parseBackup(new Uint8Array(Buffer.from(contents)).buffer);

function edited(change) {
  const backup = JSON.parse(TEXT);
  change(backup.tables, backup);
  return JSON.stringify(backup);
}

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with Windows line ends', TEXT.replaceAll('\n', '\r\n')],
  ['indented, with its keys in another order', JSON.stringify(JSON.parse(TEXT), reversedKeys, 4)],
  ['with its times spelled otherwise', TEXT.replaceAll('T14:00:00.000Z', ' 14:00:00+0000')],
  ['with its times in another zone', TEXT.replaceAll('T14:00:00.000Z', 'T09:00:00-05:00')],
])('a backup saved again %s is the same backup', (_, text) => {
  expect(parse(text)).toEqual({
    day: '2027-01-14',
    tables: JSON.parse(TEXT).tables,
    altered: false,
  });
});

test.each([
  ['empty', '', 'The file is empty.'],
  ['cut short', TEXT.slice(0, 900), 'cut short'],
  [
    'cut within a character',
    Buffer.from(TEXT).subarray(0, Buffer.from(TEXT).indexOf('ë') + 1),
    'cut short',
  ],
  ['badly mended', TEXT.replace('"habit":[', '"habit":[,'), 'not valid JSON'],
  ['of no known version', TEXT.replace('"version":1', '"version":"1"'), 'version "1" is not'],
  ['a shopping list', 'milk, eggs', 'not a backup'],
  ['other JSON', '{"version":1,"tables":{}}', 'not a backup'],
  ['null', 'null', 'not a backup'],
  ['in Windows-1252', Buffer.from(TEXT, 'latin1'), 'save it again as UTF-8'],
  ['in UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'save it again as UTF-8'],
  ['from a newer app', edited((_, backup) => (backup.version += 1)), 'Update the app'],
])('a file that is %s is refused with the cause', (_, contents, cause) => {
  expect(() => parse(contents)).toThrow(cause);
});

test.each([
  ['habitCheck', { day: '2027-02-30' }, 'day "2027-02-30" is not a real date.'],
  ['habitCheck', { day: '0001-01-01' }, 'day "0001-01-01" is not a real date.'],
  ['habitCheck', { doneAt: '2027-01-14T09:00:00' }, 'doneAt "2027-01-14T09:00:00" is not a real'],
  ['habitCheck', { habitId: 'gone' }, 'its habit is not in the file.'],
  ['habitCheck', { automatic: undefined }, 'automatic is missing.'],
  ['habit', { name: ' ' }, 'name is not allowed. Give the habit a name.'],
  ['habit', { category: 'sport' }, 'category "sport" is not allowed.'],
  ['habit', { id: '../settings' }, 'id "../settings" is not an id.'],
  ['habit', { archived: 1 }, 'it and its last schedule differ'],
  ['habitSchedule', { targetWeekdays: '' }, 'this schedule cannot be kept.'],
  ['chapterRead', { bookId: 74 }, 'the Bible has no such chapter.'],
  ['chapterRead', { chapter: 51 }, 'the Bible has no such chapter.'],
  ['verseMark', { verseKey: 1001032 }, 'verseKey 1001032 is not a verse of the Bible.'],
  ['readingPlace', { verseKey: -1 }, 'verseKey -1 is not a verse of the Bible.'],
  ['logEntry', { hours: 25 }, 'hours is not allowed. Hours must be more than 0'],
  ['novenaRun', { status: 'abandoned' }, 'its status does not match the days prayed.'],
  ['journalEntry', { mood: 'smug' }, 'mood "smug" is not allowed.'],
  ['setting', { key: 'textScale', value: '40' }, 'textScale has a value that the app does not'],
  ['setting', { key: '__proto__' }, 'key "__proto__" is not allowed.'],
  ['reminder', { time: '25:00' }, 'time "25:00" is not a time of day.'],
  ['reminder', { planRunId: 'run' }, 'a reminder is for one habit, novena or plan.'],
])('%s with %j is refused by its row', (table, fields, cause) => {
  const text = edited((tables) => Object.assign(tables[table][0], fields));
  expect(() => parse(text)).toThrow(`The file is damaged at ${table}, row 1: ${cause}`);
});

test.each([
  ['journalEntry is missing', (tables) => delete tables.journalEntry],
  ['it has no schedule', (tables) => tables.habitSchedule.shift()],
  ['has the same name', ({ habit }) => (habit[1].name = `${habit[0].name.toUpperCase()} `)],
  ['same habitId and day', ({ habitCheck }) => habitCheck.push({ ...habitCheck[0], id: 999 })],
  ['this plan is already under way', ({ planRun }) => planRun.push({ ...planRun[0], id: 'two' })],
  ['this novena is already', ({ novenaRun }) => novenaRun.push({ ...novenaRun[1], id: 'two' })],
])('rows that do not fit together are refused: %s', (cause, change) => {
  expect(() => parse(edited(change))).toThrow(cause);
});

test.each([
  ['a lost row', (tables) => tables.journalEntry.pop()],
  ['a changed word', ({ journalEntry }) => (journalEntry[0].bodyHtml = '<p>Amen</p>')],
  ['an archived namesake', ({ habit }) => (habit[2].name = habit[0].name)],
])('a sound file with %s is read, and known to be altered', (_, change) => {
  expect(parse(edited(change)).altered).toBe(true);
});
