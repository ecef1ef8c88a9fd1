import type { Reading } from '../liturgy/mass';
import type { MassFeature } from './features';

export const MASS_SECTIONS = {
  opening: 'Introductory Rites',
  light: 'Service of Light',
  word: 'Liturgy of the Word',
  baptism: 'Baptismal Liturgy',
  cross: 'Adoration of the Cross',
  eucharist: 'Liturgy of the Eucharist',
  communion: 'Communion Rite',
  closing: 'Concluding Rites',
} as const;
export type MassSection = keyof typeof MASS_SECTIONS;

export const POSTURES = {
  stand: 'Stand',
  sit: 'Sit',
  kneel: 'Kneel',
  'sit-or-kneel': 'Sit or kneel',
  'come-forward': 'Come forward',
} as const;
export type Posture = keyof typeof POSTURES;

export const VOICES = {
  priest: 'Priest',
  deacon: 'Deacon or priest',
  reader: 'Reader',
  minister: 'Minister',
  people: 'All',
} as const;

export interface MassLine {
  voice: keyof typeof VOICES | 'rubric';
  text: string;
}

export const READING_PLACES = ['procession', 'vigil', 'before-gospel', 'gospel'] as const;
type ReadingPlace = (typeof READING_PLACES)[number];

/** The Missal's English is under copyright, so only its opening words are given. */
export interface LongText {
  opening: string;
  latin: string[];
  english: string[];
}

export interface MassPart {
  id: string;
  title: string;
  /** Without it, the part belongs to the section of the part before. */
  section?: MassSection;
  /** The part is used if the celebration has any of `when` and none of `unless`. */
  when: MassFeature[];
  unless: MassFeature[];
  posture: Posture;
  postureInUs?: Posture;
  postureNote?: string;
  meaning: string;
  longText?: LongText;
  lines: MassLine[];
  readings?: ReadingPlace;
  /** Said after each of its readings but a psalm. */
  afterReading: MassLine[];
}

export interface PlacedPart {
  part: MassPart;
  readings: Reading[];
}

interface Proper {
  features: readonly MassFeature[];
  readings: readonly Reading[];
}

function readingsAt(place: ReadingPlace | undefined, { features, readings }: Proper) {
  // At a long vigil, all that comes before the epistle is read before the Gloria.
  const isLong = features.includes('easter-vigil') || features.includes('extended-vigil');
  const epistle = isLong ? readings.findIndex(({ kind }) => kind === 'second') : 0;
  return readings.filter(({ kind }, index) => {
    if (kind === 'procession' || kind === 'gospel') return place === kind;
    return place === (index < epistle ? 'vigil' : 'before-gospel');
  });
}

/** The parts of one celebration, in sections, with its readings in their places. */
export function orderOfMass(parts: readonly MassPart[], proper: Proper) {
  const has = (feature: MassFeature) => proper.features.includes(feature);
  const sections: { id: MassSection; parts: PlacedPart[] }[] = [];
  for (const part of parts) {
    if (!part.when.some(has) || part.unless.some(has)) continue;
    if (part.section && part.section !== sections.at(-1)?.id) {
      sections.push({ id: part.section, parts: [] });
    }
    sections.at(-1)?.parts.push({ part, readings: readingsAt(part.readings, proper) });
  }
  return sections;
}

export type OrderOfMass = ReturnType<typeof orderOfMass>;
