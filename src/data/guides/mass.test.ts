import * as fc from 'fast-check';

import { openTestContent } from '../../../test/content';
import { addDays, eachDay } from '../../domain/day';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { CALENDAR_SPAN } from '../../domain/liturgy/calendar-span';
import { dayOfMass } from '../../domain/mass/celebrations';
import { orderOfMass } from '../../domain/mass/order';
import { readMassGuide } from './mass';

const content = openTestContent();

async function massesOn(day, region = 'US') {
  const { parts, celebrations } = await readMassGuide(content, {
    day,
    choice: calendarChoiceFor(region),
  });
  return celebrations.map((mass) => {
    const sections = orderOfMass(parts, mass);
    const placed = sections.flatMap((section) => section.parts);
    return { ...mass, sections, placed, ids: placed.map(({ part }) => part.id) };
  });
}

const partsOf = async (day, massId = 'day') =>
  (await massesOn(day)).find(({ id }) => id === massId).ids;

test.each([
  ['a weekday', '2027-01-14', 'day', 'alleluia'],
  ['a memorial', '2027-01-28', 'day', 'alleluia'],
  ['a Sunday', '2027-01-17', 'day', 'gloria alleluia creed'],
  ['a feast', '2027-01-25', 'day', 'gloria alleluia'],
  ['a feast on a Sunday', '2027-01-10', 'day', 'gloria alleluia creed'],
  ['the Baptism on a Monday', '2029-01-08', 'day', 'gloria alleluia'],
  ['Ash Wednesday', '2027-02-10', 'day', ''],
  ['a Sunday of Lent', '2027-02-14', 'day', 'creed'],
  ['a feast in Lent', '2027-02-22', 'day', 'gloria'],
  ['a solemnity in Lent', '2027-03-19', 'day', 'gloria creed'],
  ['Palm Sunday', '2027-03-21', 'day', 'creed'],
  ['the Chrism Mass', '2027-03-25', 'chrism', 'gloria'],
  ['Holy Thursday', '2027-03-25', 'day', 'gloria'],
  ['Good Friday', '2027-03-26', 'day', ''],
  ['the Easter Vigil', '2027-03-27', 'day', 'gloria easter-alleluia'],
  ['Easter Day', '2027-03-28', 'day', 'gloria easter-sequence alleluia creed'],
  ['Easter Monday', '2027-03-29', 'day', 'gloria easter-sequence alleluia'],
  ['the octave day of Easter', '2027-04-04', 'day', 'gloria easter-sequence alleluia creed'],
  ['a transferred Annunciation', '2027-04-05', 'day', 'gloria alleluia creed'],
  ['a weekday of Easter Time', '2027-04-06', 'day', 'alleluia'],
  ['the Vigil of Pentecost', '2027-05-15', 'vigil', 'gloria alleluia creed'],
  ['Pentecost', '2027-05-16', 'day', 'gloria pentecost-sequence alleluia creed'],
  ['Corpus Christi', '2027-05-30', 'day', 'gloria corpus-christi-sequence alleluia creed'],
  ['Our Lady of Sorrows', '2027-09-15', 'day', 'sorrows-sequence alleluia'],
  ['All Souls', '2027-11-02', 'day', 'alleluia'],
  ['All Souls on a Sunday', '2025-11-02', 'day', 'alleluia creed'],
  ['a Sunday of Advent', '2027-12-12', 'day', 'alleluia creed'],
  ['a solemnity in Advent', '2027-12-08', 'day', 'gloria alleluia creed'],
  ['the morning of Christmas Eve', '2027-12-24', 'day', 'alleluia'],
  ['the night of Christmas Eve', '2027-12-24', 'night', 'gloria alleluia creed'],
  ['Christmas after midnight', '2026-12-25', 'night', 'gloria alleluia creed'],
  ['the octave of Christmas', '2027-12-29', 'day', 'gloria alleluia'],
  ['a weekday after that octave', '2027-01-08', 'day', 'alleluia'],
])('%s (%s, %s) has "%s"', async (_, day, massId, expected) => {
  const ids = await partsOf(day, massId);
  expect(ids.filter((id) => /gloria|creed|alleluia|sequence/.test(id)).join(' ')).toBe(expected);
});

test.each([
  ['2027-02-10', 'ashes', ['penitential-act', 'kyrie']],
  ['2027-03-21', 'passion', ['gospel']],
  ['2027-03-25', 'transfer', ['blessing', 'dismissal']],
  ['2027-03-26', 'communion', ['greeting', 'consecration', 'peace', 'lamb-of-god', 'dismissal']],
  ['2027-03-27', 'easter-dismissal', ['greeting', 'penitential-act', 'dismissal']],
])('%s has %s, and not %j', async (day, present, absent) => {
  const ids = await partsOf(day);
  expect(ids).toContain(present);
  expect(ids.filter((id) => absent.includes(id))).toEqual([]);
});

test('at the Easter Vigil the Gloria comes between the Old Testament and the Epistle', async () => {
  const [{ placed, ids }] = await massesOn('2027-03-27');
  const labels = (parts) => parts.flatMap(({ readings }) => readings.map(({ label }) => label));
  const gloria = ids.indexOf('gloria');
  expect(labels(placed.slice(0, gloria))).toHaveLength(14);
  expect(labels(placed.slice(gloria))).toEqual(['Epistle', 'Responsorial Psalm', 'Gospel']);
});

test('every Mass has each reading once and in order, each section once, and one acclamation', async () => {
  const holyDays = [
    ...eachDay({ first: '2027-03-21', last: '2027-03-28' }),
    '2027-05-15',
    CALENDAR_SPAN.last,
  ];
  const anyDay = fc.nat(3650).map((count) => addDays('2026-01-01', count));
  await fc.assert(
    fc.asyncProperty(anyDay, fc.constantFrom('US', 'GB'), async (day, region) => {
      const masses = await massesOn(day, region);
      expect(masses.length).toBeGreaterThan(0);
      for (const { placed, readings, ids, sections } of masses) {
        expect(placed.flatMap((part) => part.readings)).toEqual(readings);
        expect(ids.filter((id) => /alleluia|acclamation/.test(id))).toHaveLength(1);
        expect(new Set(sections.map(({ id }) => id)).size).toBe(sections.length);
        expect(sections.at(-1).id).toBe('closing');
      }
    }),
    { seed: 5, numRuns: 200, examples: holyDays.map((day) => [day, 'US']) },
  );
});

test('a date outside the calendar has no Mass', async () => {
  expect(await massesOn('9999-12-31')).toEqual([]);
});

test('the guide stays on a Mass that runs past midnight, and has moved on by morning', () => {
  expect(dayOfMass('2027-03-27', '2027-03-28', '2027-03-28T00:30')).toBe('2027-03-27');
  expect(dayOfMass('2027-03-27', '2027-03-28', '2027-03-28T07:00')).toBe('2027-03-28');
  expect(dayOfMass('2027-03-27', '2027-03-29', '2027-03-29T00:30')).toBe('2027-03-29');
});
