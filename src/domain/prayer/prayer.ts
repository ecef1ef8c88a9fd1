import type { Settings } from '../settings';

/** The parts of the prayer book, in its order. */
export const PRAYER_GROUPS = {
  daily: 'Through the day',
  common: 'Common prayers',
  meditation: 'Meditation',
  acts: 'Acts and offerings',
  eucharist: 'The Eucharist',
  'our-lord': 'Our Lord',
  'our-lady': 'Our Lady',
  saints: 'Angels and saints',
  needs: 'In time of need',
  departed: 'The dying and the dead',
} as const;

export type PrayerGroup = keyof typeof PRAYER_GROUPS;

export const SOURCES = ['traditional', 'original'] as const;

export type Source = (typeof SOURCES)[number];

/** On one page, a heading at a time, or in silence with a timer. */
export const PRAYER_FORMS = ['page', 'guided', 'timed'] as const;

export type Language = Settings['prayerLanguage'];

export interface Paragraph {
  kind: 'words' | 'versicle' | 'response' | 'heading' | 'rubric' | 'scripture' | 'citation';
  text: string;
}

/** `latin` is null where the prayer is not wholly to be had in Latin. */
export interface Wording {
  english: Paragraph[];
  latin: Paragraph[] | null;
}

export interface PrayerSummary {
  id: string;
  title: string;
  summary: string;
  group: PrayerGroup;
}

export interface Prayer extends PrayerSummary {
  source: Source;
  note: string | null;
  form: (typeof PRAYER_FORMS)[number];
  wording: Wording;
}

export const paragraphsIn = (wording: Wording, language: Language) =>
  wording[language] ?? wording.english;

/** What is said aloud, as against headings and directions. */
export const spokenLines = (paragraphs: readonly Paragraph[]) =>
  paragraphs
    .filter(({ kind }) => kind !== 'heading' && kind !== 'rubric' && kind !== 'citation')
    .map(({ text }) => text);

/** A guided prayer's pages: each heading, such as "First station: …", with what follows it. */
export function splitAtHeadings(paragraphs: readonly Paragraph[]) {
  const pages: { eyebrow?: string; title: string; paragraphs: Paragraph[] }[] = [];
  for (const paragraph of paragraphs) {
    if (paragraph.kind === 'heading') {
      const [title = '', eyebrow] = paragraph.text.split(': ').reverse();
      pages.push({ eyebrow, title, paragraphs: [] });
    } else {
      pages.at(-1)?.paragraphs.push(paragraph);
    }
  }
  return pages;
}

const SOURCE_NOTES: Record<Source, string> = {
  traditional: 'Traditional, in its customary wording.',
  original: 'Written for this app.',
};

export const provenance = ({ source, note }: Pick<Prayer, 'source' | 'note'>) =>
  note ?? SOURCE_NOTES[source];
