import { addDays, type Day } from '../../../src/domain/day';
import type { OrdoDay } from '../../../src/domain/liturgy/lectionary';

/** A feast or solemnity with a date of its own, `MM-DD`. */
type FixedFeast = Pick<OrdoDay, 'celebrationId' | 'title' | 'rank' | 'colour'> & {
  date: string;
};

/** Of two days that are equally near, the later is taken. */
const NEAREST_FIRST = [0, 1, -1, 2, -2, 3, -3];

function freeDayFor(feast: FixedFeast, year: OrdoDay[]): OrdoDay | undefined {
  const own = year.find(({ day }) => day.endsWith(feast.date));
  const palmSunday = year.find(({ celebrationId }) => celebrationId.startsWith('palm_sunday'));
  if (!own || !palmSunday) throw new Error(`${feast.title} needs a whole year to be placed in.`);

  const isInHolyWeek = (day: Day) => day >= palmSunday.day && day < addDays(palmSunday.day, 7);
  const isFree = ({ day, rank, celebrationId }: OrdoDay) =>
    (rank === 'weekday' || rank === 'memorial') &&
    celebrationId !== 'ash_wednesday' &&
    !isInHolyWeek(day);
  const firstFree = (from: Day, offsets: number[]) =>
    offsets
      .map((offset) => addDays(from, offset))
      .flatMap((wanted) => year.filter(({ day }) => day === wanted))
      .find(isFree);

  // An impeded feast is left out that year. Only a solemnity is transferred.
  if (feast.rank !== 'solemnity') return firstFree(own.day, [0]);
  if (feast.celebrationId === 'nativity_of_john_the_baptist') return firstFree(own.day, [0, -1]);
  if (feast.celebrationId === 'joseph_spouse_of_mary' && isInHolyWeek(own.day)) {
    return firstFree(palmSunday.day, [-1]);
  }
  return firstFree(own.day, NEAREST_FIRST);
}

/** A feast's own date is the one on which it falls in most years. */
function fixedFeastsOf(years: OrdoDay[][]): FixedFeast[] {
  const feasts = years.flat().filter(({ rank }) => rank === 'solemnity' || rank === 'feast');
  const byDate = Map.groupBy(feasts, ({ celebrationId, day }) => celebrationId + day.slice(5));
  return [...byDate.values()]
    .filter((days) => days.length > years.length / 2)
    .flatMap(([feast]) => (feast ? [{ ...feast, date: feast.day.slice(5) }] : []));
}

/** romcal can drop a fixed feast that meets a movable celebration, even a mere memorial. */
export function restoreLostFeasts(years: OrdoDay[][]): void {
  for (const feast of fixedFeastsOf(years)) {
    const { celebrationId, title, rank, colour } = feast;
    const restored = { celebrationId, title, rank, colour, weekdayId: null };
    for (const year of years) {
      if (year.some((day) => day.celebrationId === celebrationId)) continue;
      const day = freeDayFor(feast, year);
      if (day) Object.assign(day, restored, { optionalMemorials: [] });
    }
  }
}
