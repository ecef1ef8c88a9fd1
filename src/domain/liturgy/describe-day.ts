import { RANK_NAMES, SEASON_NAMES, type LiturgicalDay } from './liturgical-day';

/** Days that people look ahead to, though their rank does not say so. */
const TURNING_POINTS = [
  'advent_1_sunday',
  'ash_wednesday',
  'palm_sunday_of_the_passion_of_the_lord',
];

const isInEasterOctave = ({ season, seasonWeek }: LiturgicalDay) =>
  season === 'easter' && seasonWeek === 1;

/** "Week 3 of Advent", "Holy Week", or the bare season where weeks have no number. */
export function describeWeek(day: LiturgicalDay): string {
  const { season, seasonWeek } = day;
  if (seasonWeek === null) return SEASON_NAMES[season];
  if (season === 'lent' && seasonWeek === 6) return 'Holy Week';
  if (isInEasterOctave(day)) return 'Octave of Easter';
  return `Week ${seasonWeek} ${season === 'ordinary' ? 'in' : 'of'} ${SEASON_NAMES[season]}`;
}

/** Only the weekdays of Ordinary Time have a two-year cycle. */
export function describeCycle({ season, sundayCycle, weekdayCycle }: LiturgicalDay): string {
  const year = `Year ${sundayCycle}`;
  return season === 'ordinary' ? `${year}, weekday cycle ${weekdayCycle}` : year;
}

export const describeRank = ({ rank, optionalMemorials }: LiturgicalDay) =>
  rank === 'weekday' && optionalMemorials.length > 0
    ? 'Weekday with optional memorial'
    : RANK_NAMES[rank];

/** Whether a list of coming feasts names the day. Easter stands for its whole octave. */
export function isFeastDay(day: LiturgicalDay): boolean {
  if (isInEasterOctave(day)) return day.celebrationId === 'easter_sunday';
  return (
    !['sunday', 'memorial', 'weekday'].includes(day.rank) ||
    TURNING_POINTS.includes(day.celebrationId)
  );
}
