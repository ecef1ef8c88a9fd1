import { openTestContent } from '../../../test/content';
import { eachDay, weekdayOf } from '../../domain/day';
import { CALENDARS, EPIPHANY_RULES } from '../../domain/liturgy/calendar-choice';
import { CALENDAR_SPAN } from '../../domain/liturgy/calendar-span';
import { readMasses } from './masses';
import { readOrdo } from './ordo';

const SOLEMNITIES = [
  'all_saints',
  'annunciation_of_the_lord',
  'ascension_of_the_lord',
  'assumption_of_the_blessed_virgin_mary',
  'easter_sunday',
  'epiphany_of_the_lord',
  'immaculate_conception_of_the_blessed_virgin_mary',
  'joseph_spouse_of_mary',
  'mary_mother_of_god',
  'most_holy_body_and_blood_of_christ',
  'most_holy_trinity',
  'most_sacred_heart_of_jesus',
  'nativity_of_john_the_baptist',
  'nativity_of_the_lord',
  'our_lord_jesus_christ_king_of_the_universe',
  'pentecost_sunday',
  'peter_and_paul_apostles',
];
const EVERY_YEAR = [...SOLEMNITIES, 'baptism_of_the_lord', 'holy_family_of_jesus_mary_and_joseph'];

const choices = CALENDARS.flatMap((calendar) =>
  EPIPHANY_RULES.flatMap((epiphany) =>
    [false, true].flatMap((ascensionOnSunday) =>
      [false, true].map((corpusChristiOnSunday) => ({
        calendar,
        epiphany,
        ascensionOnSunday,
        corpusChristiOnSunday,
      })),
    ),
  ),
);

const content = openTestContent();
const dates = eachDay(CALENDAR_SPAN);
const years = [...new Set(dates.map((day) => day.slice(0, 4)))];
const alreadyRead = new Set();

test.each(choices)(
  '%j has every date, its readings, and each solemnity once a year',
  async (choice) => {
    const days = await readOrdo(content, { ...CALENDAR_SPAN, choice });
    expect(days.map(({ day }) => day).join()).toBe(dates.join());

    const byCelebration = Map.groupBy(days, (day) => day.celebrationId);
    for (const id of EVERY_YEAR) {
      expect({ [id]: byCelebration.get(id).map(({ day }) => day.slice(0, 4)) }).toEqual({
        [id]: years,
      });
    }

    for (const { day, celebrationId, weekdayId, sundayCycle, weekdayCycle } of days) {
      // Dates that agree in all of these have the same readings, so one stands for the rest.
      const isSunday = weekdayOf(day) === 0;
      const likeness = [celebrationId, weekdayId, sundayCycle, weekdayCycle, isSunday].join();
      if (alreadyRead.has(likeness)) continue;
      alreadyRead.add(likeness);

      const masses = await readMasses(content, { day, choice });
      const needed = ['first', 'psalm', 'gospel'];
      if (isSunday || SOLEMNITIES.includes(celebrationId)) needed.push('second');
      expect({ [day]: masses[0].readings.map(({ kind }) => kind) }).toEqual({
        [day]: expect.arrayContaining(needed),
      });
      expect(new Set(masses.map(({ id }) => id)).size).toBe(masses.length);
    }
  },
);
