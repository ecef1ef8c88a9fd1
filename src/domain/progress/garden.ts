import { chapterTitle } from '../bible/names';
import type { Day } from '../day';
import { bookById, type SectionId } from '../scripture/books';
import type { ChapterAddress } from '../scripture/chapters';

/** A plant of chapters names the tenth of them. */
export type Plant = { day: Day } & (
  { kind: 'novena' | 'plan'; sourceId: string } | ({ kind: 'chapters' } & ChapterAddress)
);

export const SPECIES_NAMES = {
  rose: 'Rose',
  olive: 'Olive tree',
  wheat: 'Wheat',
  iris: 'Iris',
  lily: 'Lily',
} as const;

export type Species = keyof typeof SPECIES_NAMES;

const SPECIES_OF_SECTION: Record<SectionId, Species> = {
  pentateuch: 'wheat',
  historical: 'wheat',
  wisdom: 'iris',
  prophets: 'iris',
  gospels: 'lily',
  letters: 'lily',
};

export function speciesOf(plant: Plant): Species {
  if (plant.kind === 'chapters') return SPECIES_OF_SECTION[bookById(plant.bookId).section];
  return plant.kind === 'novena' ? 'rose' : 'olive';
}

export type PlantTitles = Partial<Record<'novena' | 'plan', { id: string; title: string }[]>>;

/** A novena or plan that this edition of the content lacks keeps its plant, without a title. */
export function whatEarned(plant: Plant, titles: PlantTitles): string {
  if (plant.kind === 'chapters') {
    return `Ten chapters, ending with ${chapterTitle(plant)}`;
  }
  const source = titles[plant.kind]?.find(({ id }) => id === plant.sourceId);
  return source?.title ?? (plant.kind === 'novena' ? 'A novena' : 'A reading plan');
}
