import * as fc from 'fast-check';

import { openTestContent } from '../../../test/content';
import { eachDay } from '../../domain/day';
import { byMonth, saintEntry } from '../../domain/library/saint-index';
import { byLetter } from '../../domain/library/sections';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { readLiturgicalDays } from '../calendar/days';
import { findSaints } from './find';
import { listSaints, readSaint, readSaintsOfDay } from './saints';

const content = openTestContent();
const find = async (typed) => (await findSaints(content, typed))?.entries ?? [];
const ofDay = async (day, region) =>
  (await readSaintsOfDay(content, { day, choice: calendarChoiceFor(region) })).map(({ id }) => id);

describe('the saints of a day', () => {
  test.each([
    ['a memorial', '2027-01-28', 'US', ['thomas-aquinas']],
    ['a shared feast', '2027-09-29', 'US', ['gabriel', 'michael', 'raphael']],
    [
      'optional memorials',
      '2027-10-09',
      'IT',
      ['denis-and-companions', 'john-henry-newman', 'john-leonardi'],
    ],
    ['a transferred solemnity', '2028-03-20', 'US', ['joseph']],
    ['a memorial of one country', '2027-07-14', 'US', ['kateri-tekakwitha']],
    ['the same date elsewhere', '2027-07-14', 'IT', ['camillus-de-lellis']],
    ['a Sunday', '2029-01-28', 'US', ['thomas-aquinas']],
    ['a year outside the calendar', '2099-01-28', 'US', ['thomas-aquinas']],
  ])('%s', async (_, day, region, ids) => expect(await ofDay(day, region)).toEqual(ids));

  test('no day of a leap year is without one', async () => {
    for (const day of eachDay({ first: '2028-01-01', last: '2028-12-31' })) {
      expect(await ofDay(day, 'US')).not.toEqual([]);
    }
  });

  test.each(['US', 'IT'])('every saint in the calendar of %s has a life', async (region) => {
    const span = { first: '2027-01-01', last: '2040-12-31', choice: calendarChoiceFor(region) };
    const links = await content.selectFrom('saintCelebrations').selectAll().execute();
    const linked = new Set(links.map(({ celebrationId }) => celebrationId));
    const unlinked = (await readLiturgicalDays(content, span))
      .flatMap((day) => [{ id: day.celebrationId, title: day.title }, ...day.optionalMemorials])
      .filter(({ id, title }) => /^(Saints?|Blessed) /.test(title) && !linked.has(id));
    expect(new Set(unlinked.map(({ id }) => id))).toEqual(new Set());
  });
});

describe('search', () => {
  test.each([
    ['St. Therese', 'Thérèse of Lisieux'],
    ['Mary', 'Mary, Mother of God'],
    ['cancer', 'Peregrine'],
    ['travelers', 'Raphael'],
    ['aelred', 'Ælred'],
    ['stanislaw', 'Stanisław'],
    ['Pope John Paul', 'John Paul II'],
    ['patron saint of lost things', 'Anthony of Padua'],
  ])('%s finds %s first', async (typed, name) => {
    expect((await find(typed))[0].title).toContain(name);
  });

  test('accents make no difference', async () => {
    expect(await find('Thérèse')).toEqual(await find('therese'));
  });

  test('a match that is not in the name says where it is', async () => {
    expect((await find('lost things'))[0].detail).toBe('Patron of lost things');
    expect((await find('Padre Pio'))[0].detail).toBe('Also called Padre Pio');
    expect((await find('cancer')).map(({ title }) => title)).toContain('Peregrine Laziosi');
  });

  test('whatever is typed gives each saint at most once, and never an error', async () => {
    const once = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (typed) => {
      const ids = (await find(typed)).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
    await fc.assert(once, { seed: 1, examples: [["Lord's"], ['Lord’s'], ['"'], ['OR'], ['St.']] });
  });
});

test('each saint stands once under a letter and once under a month', async () => {
  const saints = await listSaints(content);
  const letters = byLetter(saints.map(saintEntry));
  const headings = letters.map(({ heading }) => heading);
  expect(headings).toEqual([...new Set(headings)].sort());
  expect(letters[0].entries.map(({ title }) => title)).toContain('Ælred of Rievaulx');
  const year = byMonth(saints).flatMap(({ entries }) => entries);
  expect([year.length, year[0].aside, year.at(-1).aside]).toEqual([
    saints.length,
    'Jan 1',
    'Dec 31',
  ]);
});

test('a life comes in paragraphs, and an unknown id is null', async () => {
  expect((await readSaint(content, 'mary')).bio).toHaveLength(2);
  expect(await readSaint(content, 'nobody')).toBeNull();
});
