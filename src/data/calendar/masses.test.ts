import { openTestContent } from '../../../test/content';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { readMasses } from './masses';

const content = openTestContent();
const read = (day, region = 'US') =>
  readMasses(content, { day, choice: calendarChoiceFor(region) });
const cited = (mass, kind) => mass.readings.find((reading) => reading.kind === kind)?.citations;

test.each([
  ['US', '2026-12-13', 'John 1:6-8, 19-28', 'the Sunday cycle'],
  ['US', '2027-01-07', 'Luke 4:14-22a', 'by weekday after a Sunday Epiphany'],
  ['VA', '2027-01-07', 'Matthew 4:12-17, 23-25', 'by date after January 6'],
  ['GB', '2027-01-07', 'Matthew 4:12-17, 23-25', 'by date when Epiphany stays'],
  ['GB', '2025-01-07', 'Mark 6:34-44', 'by weekday when Epiphany moves'],
  ['US', '2027-01-28', 'Mark 4:21-25', 'a memorial takes the weekday’s'],
  ['US', '2027-07-29', 'John 11:19-27', 'a memorial has its own'],
  ['US', '2027-06-05', 'Mark 12:38-44', 'two memorials leave the weekday standing'],
  ['US', '2026-08-03', 'Matthew 14:22-36', 'year A avoids repeating Sunday'],
  ['US', '2023-08-07', 'Matthew 14:13-21', 'the Transfiguration displaced that Sunday'],
  ['US', '2026-08-04', 'Matthew 15:1-2, 10-14', 'year A avoids repeating Monday'],
  ['US', '2029-08-07', 'Matthew 14:22-36', 'the Transfiguration displaced that Monday'],
  ['US', '2027-12-17', 'Matthew 1:1-17', 'late Advent goes by date'],
  ['US', '2028-12-17', 'Matthew 11:2-11', 'but not on a Sunday'],
])('the Gospel in %s on %s is %s: %s', async (region, day, gospel) => {
  const [mass] = await read(day, region);
  expect(cited(mass, 'gospel')[0]).toBe(gospel);
});

test.each([
  ['US', '2027-12-25', ['day', 'night', 'dawn']],
  ['US', '2027-12-24', ['day', 'vigil', 'night']],
  ['US', '2028-12-24', ['day', 'vigil', 'night']],
  ['US', '2027-03-25', ['day', 'chrism']],
  ['US', '2027-05-15', ['day', 'vigil', 'extended_vigil']],
  ['US', '2027-05-16', ['day']],
  ['US', '2027-08-14', ['day', 'maximilian_mary_raymund_kolbe_priest', 'vigil']],
  ['US', '2028-06-23', ['day']],
  ['US', '2027-03-01', ['day', 'lent_3_monday']],
  ['US', '2027-11-25', ['day', 'catherine_of_alexandria_virgin', 'thanksgiving_day']],
  ['US', '2026-09-05', ['day', 'teresa_of_calcutta_virgin']],
  ['VA', '2026-12-12', ['day', 'our_lady_of_guadalupe']],
  ['US', '2075-12-31', ['day', 'sylvester_i_pope']],
  ['US', '2019-12-31', []],
  ['US', '2076-01-01', []],
])('%s on %s offers %j', async (region, day, ids) => {
  expect((await read(day, region)).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['2029-01-08', 'Isaiah 42:1-4, 6-7', 'Acts 10:34-38'],
  ['2033-12-30', 'Sirach 3:2-6, 12-14', 'Colossians 3:12-21'],
])(
  'a Sunday feast kept on the weekday %s has one reading before the Gospel',
  async (day, first, other) => {
    const [mass] = await read(day);
    expect(cited(mass, 'first')[0]).toBe(first);
    expect(cited(mass, 'first')).toContain(other);
    expect(cited(mass, 'second')).toBeUndefined();
  },
);

test('the Easter Vigil has seven readings, the epistle, their psalms and the Gospel', async () => {
  const [{ title, readings }] = await read('2027-03-27');
  expect(title).toBe('Easter Vigil');
  expect(readings).toHaveLength(17);
  expect(readings[0].citations).toEqual(['Genesis 1:1—2:2', 'Genesis 1:1, 26-31a']);
  expect(readings[12].label).toBe('Seventh Reading');
  expect(readings[14]).toEqual({ kind: 'second', label: 'Epistle', citations: ['Romans 6:3-11'] });
  expect(readings[16].citations).toEqual(['Mark 16:1-7']);
});

test.each([
  ['2027-02-21', ['Mark 9:2-10']],
  ['2027-02-28', ['John 2:13-25', 'John 4:5-42']],
  ['2027-03-07', ['John 3:14-21', 'John 9:1-41']],
  ['2028-04-02', ['John 8:1-11', 'John 11:1-45']],
  ['2026-03-08', ['John 4:5-42']],
])('with the Scrutinies, the Lenten Sunday %s offers %j', async (day, gospels) => {
  expect((await read(day)).map((mass) => cited(mass, 'gospel')[0])).toEqual(gospels);
});

test('Palm Sunday begins with the procession', async () => {
  const [{ readings }] = await read('2027-03-21');
  expect(readings[0]).toMatchObject({
    kind: 'procession',
    citations: ['Mark 11:1-10', 'John 12:12-16'],
  });
});

test.each([
  ['2027-12-24', 'vigil', 'christmas', 'white'],
  ['2027-05-15', 'vigil', 'easter', 'red'],
  ['2027-06-05', 'boniface_of_mainz_bishop', 'ordinary', 'red'],
])('on %s the Mass "%s" has its own season and colour', async (day, id, season, colour) => {
  expect(await read(day)).toContainEqual(expect.objectContaining({ id, season, colour }));
});

test.each([
  ['2027-12-06', /^Suggested/],
  ['2027-12-23', /not at Mass/],
  ['2027-12-29', /not at Mass/],
  ['2027-03-17', /not at Mass/],
])('the saint’s readings of %s are marked %s', async (day, occasion) => {
  expect((await read(day)).at(-1).occasion).toMatch(occasion);
});
