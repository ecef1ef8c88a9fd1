import { describeWithTexts, openTestContent } from '../../test/content';
import { verb as commentary } from './verbs/commentary';
import { verb as list } from './verbs/list';
import { verb as passage } from './verbs/passage';
import { verb as readings } from './verbs/readings';
import { verb as search } from './verbs/search';

const content = openTestContent();
const linesOf = (verb, ...args) => Array.fromAsync(verb.run(args, async () => content));

test('readings gives each date’s default Mass under the chosen calendar', async () => {
  const dates = ['2026-12-13', '2026-12-14'];
  expect(await linesOf(readings, ...dates, '--calendar', 'general')).toEqual([
    {
      date: '2026-12-13',
      title: 'Third Sunday of Advent',
      rank: 'sunday',
      colour: 'rose',
      first: expect.stringMatching(/^Isaiah 61:1-2a?, 10-11$/),
      psalm: expect.stringMatching(/^Luke 1:46/),
      second: '1 Thessalonians 5:16-24',
      gospel: 'John 1:6-8, 19-28',
    },
    expect.objectContaining({ date: '2026-12-14', rank: 'memorial', second: null }),
  ]);
  const rankOfJanuary6 = async (calendar) =>
    (await linesOf(readings, '2029-01-06', '--calendar', calendar))[0].rank;
  expect(await rankOfJanuary6('general')).toBe('solemnity');
  expect(await rankOfJanuary6('us')).toBe('weekday');
});

describeWithTexts('with the Bible', () => {
  test('passage gives the verses, and what is unavailable', async () => {
    expect(await linesOf(passage, 'John 11:35, 99')).toMatchObject([
      {
        citation: 'John 11:35, 99',
        verses: [{ chapter: 11, verse: 35, text: 'And Jesus wept.' }],
        unavailable: ['John 11:99'],
      },
    ]);
  });

  test('commentary gives a note on several verses once', async () => {
    const [{ citation, notes }] = await linesOf(commentary, 'John 3:16-17');
    expect(citation).toBe('John 3:16-17');
    expect(notes.map(({ source }) => source)).toEqual(
      expect.arrayContaining(['catena', 'haydock']),
    );
    expect(new Set(notes.map(({ text }) => text)).size).toBe(notes.length);
  });

  test('search gives the kind and title of each hit', async () => {
    const [{ query, hits }] = await linesOf(search, 'Jesus wept');
    expect([query, hits[0]]).toMatchObject(['Jesus wept', { kind: 'verse', title: 'John 11:35' }]);
  });
});

const DEVOTION = { kind: 'string', title: 'string', steps: 'list', premium: 'boolean' };
const typeOf = (value) => (Array.isArray(value) ? 'list' : typeof value);

test.each([
  [
    'saints',
    {
      name: 'string',
      feastMonth: 'number',
      feastDay: 'number',
      patronage: 'string',
      bio: 'string',
    },
  ],
  ['dictionary', { term: 'string', definition: 'string', seeAlso: 'list' }],
  ['trivia', { prompt: 'string', options: 'list', answerIndex: 'number', ref: 'string' }],
  ['novenas', DEVOTION],
  ['chaplets', DEVOTION],
  ['prayers', { title: 'string', source: 'string', text: 'string' }],
  ['plans', { title: 'string', days: 'list', premium: 'boolean' }],
  ['episodes', { order: 'number', title: 'string', refs: 'list' }],
])('each item of list %s has its fields', async (name, fields) => {
  const wanted = { id: 'string', ...fields };
  const shapes = (await linesOf(list, name)).map((item) =>
    JSON.stringify(Object.keys(wanted).map((field) => [field, typeOf(item[field])])),
  );
  expect([...new Set(shapes)]).toEqual([JSON.stringify(Object.entries(wanted))]);
});

test.each([
  ['Give two dates', readings, ['2027-02-30', '2027-03-01']],
  ['the earlier first', readings, ['2027-03-02', '2027-03-01']],
  ['The calendar runs from', readings, ['2019-12-31', '2020-01-01']],
  ['not "ireland"', readings, ['2027-03-01', '--calendar', 'ireland']],
  ['Unknown option', readings, ['2027-03-01', '--calender', 'us']],
  ['Give a citation', passage, []],
  ['Give a citation', commentary, []],
  ['Give some words', search, []],
  ['Name one collection', list, ['saints', 'trivia']],
  ['no collection "popes"', list, ['popes']],
])('bad arguments are told "%s" before anything is built', async (message, verb, args) => {
  const open = jest.fn();
  await expect(Array.fromAsync(verb.run(args, open))).rejects.toThrow(message);
  expect(open).not.toHaveBeenCalled();
});
