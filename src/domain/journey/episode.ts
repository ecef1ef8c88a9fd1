import { bookById } from '../scripture/books';
import { parseCitation } from '../scripture/citation';

/** The ages of salvation history, in order. */
export const AGES = [
  { id: 'beginnings', title: 'The Beginning', summary: 'A good world, and how it was wounded' },
  { id: 'patriarchs', title: 'The Patriarchs', summary: 'A promise made to one family' },
  { id: 'exodus', title: 'The Exodus', summary: 'Slaves become the people of God' },
  { id: 'promised-land', title: 'The Promised Land', summary: 'Joshua and the judges' },
  { id: 'kingdom', title: 'The Kingdom', summary: 'Saul, David and Solomon' },
  { id: 'prophets', title: 'The Prophets', summary: 'Two kingdoms are called back' },
  { id: 'exile', title: 'The Exile', summary: 'By the rivers of Babylon' },
  { id: 'return', title: 'The Return', summary: 'Rebuilding, and keeping faith' },
  { id: 'incarnation', title: 'The Coming of Christ', summary: 'The Word is made flesh' },
  { id: 'ministry', title: 'The Public Life', summary: 'From Galilee to Bethany' },
  { id: 'paschal-mystery', title: 'The Cross and the Spirit', summary: 'Holy Week to Pentecost' },
] as const;

export type Age = (typeof AGES)[number];

export interface Episode {
  id: string;
  /** From 1. */
  position: number;
  age: Age['id'];
  title: string;
  introduction: string;
  citations: string[];
}

export interface Journey {
  episodes: Episode[];
  doneIds: string[];
}

/** The names of the books from which it is told. */
export function booksOf({ citations }: Episode): string[] {
  const ranges = citations.flatMap((citation) => parseCitation(citation) ?? []);
  return [...new Set(ranges.map(({ bookId }) => bookById(bookId).name))];
}

/** The first episode not yet read. */
export const nextEpisode = ({ episodes, doneIds }: Journey) =>
  episodes.find(({ id }) => !doneIds.includes(id));

export const countDone = ({ episodes, doneIds }: Journey) =>
  episodes.filter(({ id }) => doneIds.includes(id)).length;
