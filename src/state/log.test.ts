import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { writeSampleHistory } from '../../test/sample-history';
import { readLogPage } from '../data/log/entries';
import { serviceCsv } from '../domain/log/service-csv';
import { habitsApi } from './habits';
import { logApi } from './log';

const { endpoints } = logApi;
const TODAY = '2027-01-14';
const SERVICE = { id: 'a', type: 'service', day: TODAY, hours: '2', note: '', communion: false };

async function start() {
  const app = await startTestApp();
  return {
    ...app,
    save: (fields = {}) => app.call(endpoints.saveLogEntry, { ...SERVICE, ...fields }),
    remove: (id) => app.call(endpoints.deleteLogEntry, id),
    rows: (query) =>
      app.sqlite
        .prepare(query)
        .all()
        .map((row) => Object.values(row).join(' '))
        .sort(),
  };
}

describe('what is typed', () => {
  test.each([
    ['1,5', 1.5],
    [' 2.5 ', 2.5],
    [',5', 0.5],
    ['24', 24],
    ['２', 2],
    ['1.333', 1.33],
  ])('hours "%s" are %d', async (hours, stored) => {
    const app = await start();
    await app.save({ hours });
    expect(await app.call(endpoints.logEntry, 'a')).toMatchObject({ hours: stored });
  });

  test.each([
    ...['0', '25', '24.001', '-1'].map((hours) => [
      'hours',
      hours,
      /more than 0 and no more than 24/,
    ]),
    ...['2x', '', '1e1', '0x2', '1,5,0', '1:30'].map((hours) => ['hours', hours, /as a number/]),
    ['day', '2027-01-15', /future/],
    ['day', '1899-12-31', /before 1900/],
    ['day', '2026-02-30', /Choose a date/],
  ])('%s "%s" is refused beside its field', async (field, value, message) => {
    const app = await start();
    await expect(app.save({ [field]: value })).rejects.toEqual({
      refused: true,
      field,
      message: expect.stringMatching(message),
    });
    expect(app.rows('SELECT id FROM logEntry')).toEqual([]);
  });

  test('a note holds 500 characters', async () => {
    const app = await start();
    await app.save({ note: '𝔸'.repeat(500) });
    await expect(app.save({ note: 'a'.repeat(501) })).rejects.toMatchObject({ field: 'note' });
  });

  test('an entry from before a flight west can still be corrected', async () => {
    const app = await start();
    await app.save();
    app.sqlite.exec("UPDATE logEntry SET day = '2027-01-15'");
    await app.save({ day: '2027-01-15', hours: '3' });
    expect(app.rows('SELECT day, hours FROM logEntry')).toEqual(['2027-01-15 3']);
  });
});

test('ten saves at once make one Mass and one Communion', async () => {
  const app = await start();
  await Promise.all(Array.from({ length: 10 }, () => app.save({ type: 'mass', communion: true })));
  expect(app.rows('SELECT id FROM logEntry')).toEqual(['a']);
  expect(app.rows('SELECT type, day FROM sacramentEvent')).toEqual([`communion ${TODAY}`]);
});

describe('linked habits', () => {
  test('ticks and Communions follow the log through any edits, moves and deletions', async () => {
    const step = fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      type: fc.constantFrom('mass', 'service', 'charity', null),
      day: fc.constantFrom('2026-12-31', TODAY),
      communion: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
        const app = await start();
        for (const link of ['mass', 'service']) await app.addHabit(link, { link });
        for (const entry of steps) await (entry.type ? app.save(entry) : app.remove(entry.id));

        const kept = [...new Map(steps.map((entry) => [entry.id, entry])).values()].filter(
          ({ type }) => type,
        );
        const ticks = kept.map(({ type, day }) => `${type === 'mass' ? type : 'service'} ${day}`);
        const communions = kept.filter(({ type, communion }) => type === 'mass' && communion);
        expect(app.rows('SELECT habitId, day FROM habitCheck')).toEqual([...new Set(ticks)].sort());
        expect(app.rows('SELECT logEntryId, day FROM sacramentEvent')).toEqual(
          communions.map(({ id, day }) => `${id} ${day}`).sort(),
        );
      }),
      { numRuns: 40 },
    );
  });

  test('what was ticked or unticked by hand stays so', async () => {
    const app = await start();
    const tick = (done) =>
      app.call(habitsApi.endpoints.setTick, { habitId: 'Serve', day: TODAY, done });
    await app.addHabit('Serve', { link: 'service' });
    await app.save();
    await tick(false);
    await app.save({ note: 'Food pantry' });
    expect(app.rows('SELECT day FROM habitCheck')).toEqual([]);
    await tick(true);
    await app.remove('a');
    expect(app.rows('SELECT day FROM habitCheck')).toEqual([TODAY]);
  });
});

test('a month’s totals are whole on every page, and a Mass adds no service hours', async () => {
  const app = await start();
  for (let count = 0; count < 33; count++) await app.save({ id: `s${count}`, hours: '0.1' });
  await app.save({ id: 'alms', type: 'charity', day: '2027-01-01' });
  await app.save({ id: 'mass', type: 'mass', day: '2027-01-03', communion: true });
  await app.save({ id: 'earlier', day: '2026-12-31' });
  const { pages } = await app.call(endpoints.log);
  expect(pages[0].totals).toEqual([
    { month: '2027-01', masses: 1, communions: 1, serviceHours: 5.3 },
  ]);
});

test('the pages hold every entry once, newest first', async () => {
  const app = await start();
  await writeSampleHistory(app.user, { lastDay: TODAY, days: 730, habits: 1 });
  const entries = [];
  let from = null;
  do {
    const page = await readLogPage(app.user, from);
    entries.push(...page.entries);
    from = page.next;
  } while (from);
  expect(entries.map(({ day, id }) => `${day} ${id}`)).toEqual(
    app.rows('SELECT day, id FROM logEntry').reverse(),
  );
});

describe('the CSV', () => {
  test('lists the range’s service and charity, with a total', async () => {
    const app = await start();
    await app.save({ id: 'a', hours: '0.1', note: 'Soup, "hot"\nat Thérèse’s' });
    await app.save({ id: 'b', hours: '0.2', type: 'charity', day: '2027-01-02' });
    await app.save({ id: 'c', type: 'mass' });
    await app.save({ id: 'd', day: '2027-01-01' });
    const entries = await app.call(endpoints.serviceEntries, { first: '2027-01-02', last: TODAY });
    expect(serviceCsv(entries).split('\r\n')).toEqual([
      '\uFEFFDate,Type,Hours,Note',
      '2027-01-02,Charity,0.2,""',
      '2027-01-14,Service,0.1,"Soup, ""hot"" at Thérèse’s"',
      'Total,,0.3,',
      '',
    ]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+2 helpers', "'+2 helpers"],
    ['- soup', "'- soup"],
    ['@ the hall', "'@ the hall"],
    ['\t=1+1', "' =1+1"],
    ['soup;=1+1', "soup;'=1+1"],
    ['1+1=2; a-b', '1+1=2; a-b'],
  ])('keeps the note %j as text', (note, cell) => {
    expect(serviceCsv([{ ...SERVICE, hours: 2, note }])).toContain(`,2,"${cell}"\r\n`);
  });
});
