import { addDays, type Day } from '../../../src/domain/day';
import type { OrdoDay } from '../../../src/domain/liturgy/lectionary';

/** A feast or solemnity with a date of its own, `MM-DD`. */
export type FixedFeast = Pick<OrdoDay, 'celebrationId' | 'title' | 'rank' | 'colour'> & {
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

/** romcal drops a fixed feast that meets Holy Week or a movable celebration, even a memorial. */
export function restoreLostFeasts(year: OrdoDay[], feasts: FixedFeast[]): void {
  const kept = new Set(year.map(({ celebrationId }) => celebrationId));
  for (const feast of feasts.filter(({ celebrationId }) => !kept.has(celebrationId))) {
    const { celebrationId, title, rank, colour } = feast;
    const day = freeDayFor(feast, year);
    if (day)
      Object.assign(day, {
        celebrationId,
        title,
        rank,
        colour,
        weekdayId: null,
        optionalMemorials: [],
      });
  }
}
