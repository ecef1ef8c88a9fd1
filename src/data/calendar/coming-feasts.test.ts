import { openTestContent } from '../../../test/content';
import { eachDay } from '../../domain/day';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { readComingFeasts } from './coming-feasts';

const content = openTestContent();
const read = (after) => readComingFeasts(content, { after, choice: calendarChoiceFor('US') });

test('Holy Week is listed, and Easter stands for its octave', async () => {
  expect((await read('2027-03-19')).map(({ day }) => day.slice(5))).toEqual([
    '03-21',
    '03-25',
    '03-26',
    '03-27',
    '03-28',
    '04-05',
  ]);
});

test('there are six on every day of a year, and none once the calendar has ended', async () => {
  for (const day of eachDay({ first: '2038-01-01', last: '2038-12-31' })) {
    expect(await read(day)).toHaveLength(6);
  }
  expect(await read('2075-12-31')).toEqual([]);
});
