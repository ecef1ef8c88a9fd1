import { calendarChoiceFor, usualChoiceOf } from './calendar-choice';

test.each([
  ['US', 'us', 'sunday', true, true],
  ['us', 'us', 'sunday', true, true],
  ['CA', 'general', 'sunday', true, true],
  ['AU', 'general', 'sunday', true, true],
  ['NZ', 'general', 'sunday', true, true],
  ['PH', 'general', 'sunday', true, true],
  ['IE', 'general', 'january6', true, true],
  ['GB', 'general', 'sundayIfSaturdayOrMonday', false, true],
  ['VA', 'general', 'january6', false, false],
  [null, 'general', 'january6', false, false],
])('the default in %s', (region, calendar, epiphany, ascensionOnSunday, corpusChristiOnSunday) => {
  expect(calendarChoiceFor(region)).toEqual({
    calendar,
    epiphany,
    ascensionOnSunday,
    corpusChristiOnSunday,
  });
});

test.each([
  ['us', 'IE', 'US'],
  ['general', 'IE', 'IE'],
  ['general', 'US', null],
])('changing to the %s calendar in %s starts from the custom of %s', (calendar, region, custom) => {
  expect(usualChoiceOf(calendar, region)).toEqual(calendarChoiceFor(custom));
});
