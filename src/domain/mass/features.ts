import { weekdayOf } from '../day';
import type { LiturgicalDay } from '../liturgy/liturgical-day';

/** What a celebration may have. Each part of the guide is shown or left out by these. */
export const MASS_FEATURES = [
  'mass',
  'gloria',
  'creed',
  'alleluia',
  'easter-sequence',
  'pentecost-sequence',
  'corpus-christi-sequence',
  'sorrows-sequence',
  'easter-dismissal',
  'candlemas',
  'ash-wednesday',
  'palm-sunday',
  'chrism',
  'lords-supper',
  'good-friday',
  'easter-vigil',
  'easter-day',
  'extended-vigil',
] as const;

export type MassFeature = (typeof MASS_FEATURES)[number];

/** By celebration, or by celebration and Mass where one of its Masses differs. */
const PROPER: Record<string, MassFeature[]> = {
  presentation_of_the_lord: ['candlemas'],
  ash_wednesday: ['ash-wednesday'],
  palm_sunday_of_the_passion_of_the_lord: ['palm-sunday'],
  'thursday_of_the_lords_supper chrism': ['chrism', 'gloria'],
  thursday_of_the_lords_supper: ['lords-supper', 'gloria'],
  holy_saturday: ['easter-vigil', 'gloria', 'alleluia', 'easter-dismissal'],
  easter_sunday: ['easter-day'],
  'pentecost_sunday vigil': ['easter-dismissal'],
  'pentecost_sunday extended_vigil': ['extended-vigil', 'easter-dismissal'],
  pentecost_sunday: ['pentecost-sequence', 'easter-dismissal'],
  most_holy_body_and_blood_of_christ: ['corpus-christi-sequence'],
  our_lady_of_sorrows: ['sorrows-sequence'],
};

/** Follows the General Instruction of the Roman Missal, 53, 62-64 and 68. */
export function featuresOf(celebrated: LiturgicalDay, massId: string): MassFeature[] {
  const { day, celebrationId, rank, season, seasonWeek } = celebrated;
  if (celebrationId === 'friday_of_the_passion_of_the_lord') return ['good-friday'];

  const inEasterWeek = season === 'easter' && seasonWeek === 1;
  const inEasterOctave = inEasterWeek || celebrationId === 'divine_mercy_sunday';
  const inChristmasOctave = day.slice(5) >= '12-25';
  const isFestiveSunday = rank === 'sunday' && season !== 'advent' && season !== 'lent';
  const common: Partial<Record<MassFeature, boolean>> = {
    mass: true,
    gloria: rank === 'solemnity' || rank === 'feast' || isFestiveSunday || inChristmasOctave,
    // The weekdays of Easter week rank as solemnities, and yet have no Creed.
    creed: weekdayOf(day) === 0 || (rank === 'solemnity' && !inEasterWeek),
    alleluia: season !== 'lent' && season !== 'triduum',
    'easter-sequence': inEasterOctave,
    'easter-dismissal': inEasterOctave,
  };
  const proper = PROPER[`${celebrationId} ${massId}`] ?? PROPER[celebrationId] ?? [];
  return MASS_FEATURES.filter((feature) => common[feature] || proper.includes(feature));
}

/** What someone should know before the celebration begins. */
export function describeFeatures(features: readonly MassFeature[]): string {
  const has = (feature: MassFeature) => features.includes(feature);
  if (has('good-friday')) {
    return 'There is no Mass on Good Friday. This is the Celebration of the Lord’s Passion, held at about three in the afternoon.';
  }
  if (has('easter-vigil')) {
    return 'There is no Mass by day on Holy Saturday. This is the Easter Vigil, which begins after nightfall.';
  }
  if (has('gloria'))
    return `This Mass has the Gloria ${has('creed') ? 'and the' : 'but no'} Creed.`;
  return `This Mass has ${has('creed') ? 'the Creed but no Gloria' : 'no Gloria or Creed'}.`;
}
