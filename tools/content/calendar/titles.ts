import type { LiturgicalDay as RomcalDay } from 'romcal';

import { weekdayOf } from '../../../src/domain/day';
import { weekdayName } from '../../../src/domain/day-format';

const TITLES: Record<string, string> = {
  mary_mother_of_god: 'Mary, the Holy Mother of God',
  second_sunday_after_christmas: 'Second Sunday after Christmas',
  sunday_of_the_word_of_god: 'Third Sunday in Ordinary Time',
  thursday_of_the_lords_supper: 'Holy Thursday',
  friday_of_the_passion_of_the_lord: 'Good Friday of the Passion of the Lord',
  holy_saturday: 'Holy Saturday',
  divine_mercy_sunday: 'Second Sunday of Easter (Divine Mercy)',
  most_holy_body_and_blood_of_christ: 'The Most Holy Body and Blood of Christ (Corpus Christi)',
  commemoration_of_all_the_faithful_departed: 'All the Faithful Departed (All Souls)',
  our_lady_of_guadalupe: 'Our Lady of Guadalupe',
  francis_xavier_seelos_priest: 'Blessed Francis Xavier Seelos, Priest',
  isidore_the_farmer: 'Saint Isidore the Farmer',
};

/** The name of a celebration as a parish bulletin prints it. */
export function titleOf({ id, name, date, calendar }: RomcalDay): string {
  const weekday = weekdayName(weekdayOf(date));
  if (id.startsWith('christmas_time_january')) return `${weekday} before Epiphany`;
  if (id.startsWith('advent_december')) {
    return `${weekday} of the ${calendar.weekOfSeason === 3 ? 'Third' : 'Fourth'} Week of Advent`;
  }
  return (
    TITLES[id] ??
    name
      .replace(
        /the (\w)(\S+) week/,
        (_, initial: string, rest: string) => `the ${initial.toUpperCase()}${rest} Week`,
      )
      .replace('of Ordinary Time', 'in Ordinary Time')
      .replace('after the Epiphany of the Lord', 'after Epiphany')
      .replace('Octave of the Nativity of the Lord', 'Octave of Christmas')
  );
}
