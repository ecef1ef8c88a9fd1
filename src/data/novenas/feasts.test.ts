import { openTestContent } from '../../../test/content';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { CALENDAR_SPAN } from '../../domain/liturgy/calendar-span';
import { nextFeast } from '../../domain/novenas/feast';
import { readLiturgicalDays } from '../calendar/days';
import { listStartingSoon, readNextFeast } from './feasts';

const content = openTestContent();
const US = calendarChoiceFor('US');
const GENERAL = calendarChoiceFor(null);
const soon = (today, choice = US) => listStartingSoon(content, { today, choice });
const feastOf = (id, today, choice = US) => readNextFeast(content, { id, today, choice });

test.each([
  ['divine-mercy', 'Good Friday', '2027-03-20', '2027-03-26', '2027-04-04', US],
  ['holy-spirit', 'the Friday of the sixth week', '2027-05-01', '2027-05-07', '2027-05-16', US],
  ['christmas', 'the day itself', '2027-12-16', '2027-12-16', '2027-12-25', US],
  ['annunciation', 'a transferred date', '2027-03-10', '2027-03-27', '2027-04-05', US],
  ['saint-joseph', 'its usual date', '2027-03-01', '2027-03-10', '2027-03-19', US],
  ['saint-joseph', 'a transferred date', '2028-03-11', '2028-03-11', '2028-03-20', US],
  ['saint-joseph', 'an anticipated date', '2035-03-01', '2035-03-08', '2035-03-17', US],
  ['mother-of-god', 'a day of the old year', '2027-12-20', '2027-12-23', '2028-01-01', US],
  ['epiphany', 'its date in the United States', '2027-12-20', '2027-12-24', '2028-01-02', US],
  ['epiphany', 'its date elsewhere', '2027-12-20', '2027-12-28', '2028-01-06', GENERAL],
  ['blessed-sacrament', 'a Tuesday', '2027-05-10', '2027-05-18', '2027-05-27', GENERAL],
  ['immaculate-heart', 'its day though impeded', '2028-06-10', '2028-06-15', '2028-06-24', US],
])('%s begins on %s', async (id, _, today, begin, feast, choice) => {
  expect(await soon(today, choice)).toContainEqual(expect.objectContaining({ id, begin, feast }));
  expect(await feastOf(id, today, choice)).toEqual({ begin, feast });
});

test('a novena starts soon from three weeks before its first day, the nearest first', async () => {
  const hasChristmas = async (today) => (await soon(today)).some(({ id }) => id === 'christmas');
  const days = ['2027-11-24', '2027-11-25', '2027-12-16', '2027-12-17'];
  expect(await Promise.all(days.map(hasChristmas))).toEqual([false, true, true, false]);
  const begins = (await soon('2027-05-01')).map(({ begin }) => begin);
  expect(begins.length).toBeGreaterThan(3);
  expect(begins).toEqual(begins.toSorted());
});

test('once an anticipated feast has passed, its usual date is not offered', async () => {
  expect(await feastOf('saint-joseph', '2035-03-18')).toMatchObject({ feast: '2036-03-19' });
});

test('beyond the calendar a fixed feast keeps its date, and a movable one has none', async () => {
  expect(await feastOf('saint-joseph', '2075-12-01')).toMatchObject({ feast: '2076-03-19' });
  expect(await feastOf('holy-spirit', '2075-12-01')).toBeNull();
  const ids = (await soon('2090-12-10')).map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(['christmas', 'mother-of-god']));
  expect(ids).not.toContain('epiphany');
});

test.each([US, GENERAL])('every feast is found in every year of $calendar', async (choice) => {
  const calendar = await readLiturgicalDays(content, { ...CALENDAR_SPAN, choice });
  const years = Map.groupBy(calendar, ({ day }) => day.slice(0, 4));
  const novenas = await content.selectFrom('novenas').selectAll().execute();
  const faults = [];
  for (const novena of novenas.filter((each) => each.feastMonth ?? each.feastCelebrationId)) {
    const kept = [...years].map(([year, days]) => {
      const dates = nextFeast(novena, `${year}-01-01`, days);
      return days.find(({ day }) => day === dates?.feast);
    });
    const solemnities = kept.filter((day) => day?.rank === 'solemnity');
    const losesItsSolemnity =
      solemnities.length > years.size / 2 &&
      new Set(kept.map((day) => day?.celebrationId)).size > 1;
    if (kept.includes(undefined) || losesItsSolemnity) faults.push(novena.id);
  }
  expect(faults).toEqual([]);
});
