import { openTestContent } from '../../../test/content';
import { weekdayOf } from '../../domain/day';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { CALENDAR_SPAN } from '../../domain/liturgy/calendar-span';
import { observanceOf } from '../../domain/liturgy/observance';
import { readLiturgicalDay, readLiturgicalDays } from './days';

const content = openTestContent();
const US = calendarChoiceFor('US');
const observe = async (day, choice = US) =>
  observanceOf(await readLiturgicalDay(content, { day, choice }), choice.calendar);

test.each([
  ['2027-02-10', 'fast', 'Ash Wednesday'],
  ['2027-03-26', 'fast', 'Good Friday'],
  ['2027-02-12', 'abstinence', 'the Friday after Ash Wednesday'],
  ['2027-02-05', null, 'a Friday before Lent'],
  ['2064-02-22', 'abstinence', 'a feast on a Friday of Lent'],
  ['2027-03-19', 'abstinenceLifted', 'Saint Joseph on a Friday'],
  ['2033-03-25', 'abstinenceLifted', 'the Annunciation on a Friday'],
  ['2027-04-02', null, 'Easter Friday'],
  ['2027-01-01', 'obligation', 'January 1 on a Friday'],
  ['2028-01-01', 'obligationLifted', 'January 1 on a Saturday'],
  ['2033-08-15', 'obligationLifted', 'the Assumption on a Monday'],
  ['2027-11-01', 'obligationLifted', 'All Saints on a Monday'],
  ['2028-11-01', 'obligation', 'All Saints on a Wednesday'],
  ['2025-12-08', 'obligation', 'December 8 on a Monday'],
  ['2029-12-08', 'obligation', 'December 8 on a Saturday'],
  ['2030-12-08', null, 'a Sunday of Advent'],
  ['2030-12-09', 'feastTransferred', 'December 8 moved to Monday'],
  ['2027-12-25', 'obligation', 'Christmas on a Saturday'],
  ['2028-12-25', 'obligation', 'Christmas on a Monday'],
  ['2027-05-06', null, 'the Thursday before a Sunday Ascension'],
  ['2027-06-29', null, 'Saints Peter and Paul'],
])('in the United States %s is %s: %s', async (day, observance) => {
  expect(await observe(day)).toBe(observance);
});

test('Ascension Thursday obliges where it is kept', async () => {
  expect(await observe('2027-05-06', { ...US, ascensionOnSunday: false })).toBe('obligation');
});

test('the General Calendar has the days of penance, and no holy days', async () => {
  expect(await observe('2027-02-10', calendarChoiceFor(null))).toBe('fast');
  expect(await observe('2027-12-08', calendarChoiceFor(null))).toBeNull();
});

test('every year has two fasts, six other Fridays of Lent and six holy days', async () => {
  const days = await readLiturgicalDays(content, { ...CALENDAR_SPAN, choice: US });
  for (const year of Map.groupBy(days, ({ day }) => day.slice(0, 4)).values()) {
    const weekdaysOf = (kind) =>
      year.filter((day) => kind.test(observanceOf(day, 'us'))).map(({ day }) => weekdayOf(day));
    expect(weekdaysOf(/^fast/)).toEqual([3, 5]);
    expect(weekdaysOf(/^abstinence/)).toEqual([5, 5, 5, 5, 5, 5]);
    expect(weekdaysOf(/^(obligation|feastTransferred)/)).toHaveLength(6);
  }
});
