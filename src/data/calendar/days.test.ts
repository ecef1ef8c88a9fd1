import { openTestContent } from '../../../test/content';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { describeCycle, describeWeek } from '../../domain/liturgy/describe-day';
import { readLiturgicalDay } from './days';

const content = openTestContent();
const read = (region, day) =>
  readLiturgicalDay(content, { day, choice: calendarChoiceFor(region) });

test.each([
  ['US', '2022-06-23', 'nativity_of_john_the_baptist'],
  ['US', '2022-06-24', 'most_sacred_heart_of_jesus'],
  ['US', '2028-06-24', 'nativity_of_john_the_baptist'],
  ['VA', '2038-06-23', 'nativity_of_john_the_baptist'],
  ['US', '2038-06-24', 'nativity_of_john_the_baptist'],
  ['US', '2030-06-29', 'peter_and_paul_apostles'],
  ['US', '2057-06-30', 'peter_and_paul_apostles'],
  ['US', '2038-07-03', 'thomas_apostle'],
  ['US', '2027-03-25', 'thursday_of_the_lords_supper'],
  ['US', '2027-04-05', 'annunciation_of_the_lord'],
  ['US', '2057-03-26', 'annunciation_of_the_lord'],
  ['US', '2028-03-20', 'joseph_spouse_of_mary'],
  ['US', '2035-03-17', 'joseph_spouse_of_mary'],
  ['US', '2062-03-18', 'joseph_spouse_of_mary'],
  ['US', '2030-12-09', 'immaculate_conception_of_the_blessed_virgin_mary'],
  ['US', '2025-11-02', 'commemoration_of_all_the_faithful_departed'],
  ['US', '2042-05-26', 'mary_mother_of_the_church'],
  ['US', '2035-05-14', 'matthias_apostle'],
  ['US', '2029-01-07', 'epiphany_of_the_lord'],
  ['US', '2029-01-08', 'baptism_of_the_lord'],
  ['VA', '2029-01-06', 'epiphany_of_the_lord'],
  ['VA', '2029-01-07', 'baptism_of_the_lord'],
  ['GB', '2025-01-05', 'epiphany_of_the_lord'],
  ['GB', '2027-01-06', 'epiphany_of_the_lord'],
  ['GB', '2029-01-07', 'epiphany_of_the_lord'],
  ['GB', '2027-05-06', 'ascension_of_the_lord'],
  ['IE', '2027-05-09', 'ascension_of_the_lord'],
  ['VA', '2027-05-27', 'most_holy_body_and_blood_of_christ'],
  ['GB', '2027-05-30', 'most_holy_body_and_blood_of_christ'],
])('%s keeps %s as %s', async (region, day, celebrationId) => {
  expect(await read(region, day)).toMatchObject({ day, celebrationId });
});

test.each([
  ['2027-05-18', 'Tuesday of the Seventh Week in Ordinary Time', 'weekday', 'green', 'ordinary', 7],
  ['2027-01-07', 'Thursday after Epiphany', 'weekday', 'white', 'christmas', null],
  ['2027-01-10', 'The Baptism of the Lord', 'feast', 'white', 'christmas', null],
  ['2027-03-07', 'Fourth Sunday of Lent', 'sunday', 'rose', 'lent', 4],
  ['2025-03-07', 'Friday after Ash Wednesday', 'weekday', 'violet', 'lent', null],
  ['2027-03-27', 'Holy Saturday', 'triduum', 'white', 'triduum', null],
  ['2027-12-17', 'Friday of the Third Week of Advent', 'weekday', 'violet', 'advent', 3],
  ['2030-06-29', 'Saints Peter and Paul, Apostles', 'solemnity', 'red', 'ordinary', 12],
])('%s is %s', async (day, title, rank, colour, season, seasonWeek) => {
  expect(await read('US', day)).toMatchObject({ title, rank, colour, season, seasonWeek });
});

test.each([
  ['US', '2027-06-05', 'immaculate_heart_of_mary', 'white'],
  ['US', '2027-06-05', 'boniface_of_mainz_bishop', 'red'],
  ['US', '2025-03-07', 'perpetua_of_carthage_and_felicity_of_carthage_martyrs', 'violet'],
  ['VA', '2027-10-09', 'john_henry_newman_priest', 'white'],
  ['US', '2027-11-25', 'thanksgiving_day', 'white'],
])('in %s the weekday stands on %s, and %s is optional', async (region, day, id, colour) => {
  const { rank, optionalMemorials } = await read(region, day);
  expect(rank).toBe('weekday');
  expect(optionalMemorials).toContainEqual(expect.objectContaining({ id, colour }));
});

test('Thanksgiving Day is offered even on a memorial', async () => {
  expect(await read('US', '2029-11-22')).toMatchObject({
    celebrationId: 'cecilia_of_rome_virgin',
    optionalMemorials: [{ id: 'thanksgiving_day' }],
  });
});

test('the day of prayer of January 22 is American, and yields to a Sunday', async () => {
  expect((await read('US', '2024-01-22')).title).toMatch(/Unborn/);
  expect((await read('US', '2023-01-23')).title).toMatch(/Unborn/);
  expect((await read('US', '2023-01-22')).rank).toBe('sunday');
  expect((await read('VA', '2024-01-22')).title).not.toMatch(/Unborn/);
});

test.each(['2019-12-31', '2076-01-01'])('%s is outside the calendar', async (day) => {
  expect(await read('US', day)).toBeNull();
});

test.each([
  ['2027-02-11', 'Lent', 'Year B'],
  ['2027-03-23', 'Holy Week', 'Year B'],
  ['2027-03-30', 'Octave of Easter', 'Year B'],
  ['2027-11-27', 'Week 34 in Ordinary Time', 'Year B, weekday cycle I'],
  ['2027-11-28', 'Week 1 of Advent', 'Year C'],
])('%s lies in %s of %s', async (date, week, cycle) => {
  const day = await read('US', date);
  expect([describeWeek(day), describeCycle(day)]).toEqual([week, cycle]);
});
