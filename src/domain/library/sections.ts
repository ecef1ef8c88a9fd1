import { foldText } from '../search/fold';

export interface IndexEntry {
  id: string;
  title: string;
  detail: string;
  /** A few characters at the end of the line, such as a date. */
  aside?: string;
}

export interface IndexSection {
  heading: string;
  entries: IndexEntry[];
}

export interface IndexMatches {
  /** The closest ones, which may be fewer than `total`. */
  entries: IndexEntry[];
  total: number;
}

/** Entries come in alphabetical order. Ælred stands under A, and a number under #. */
export function byLetter(entries: readonly IndexEntry[]): IndexSection[] {
  const sections: IndexSection[] = [];
  for (const entry of entries) {
    const initial = /^\W*([a-z])/.exec(foldText(entry.title.slice(0, 3)))?.[1];
    const heading = initial?.toUpperCase() ?? '#';
    const last = sections.at(-1);
    if (last?.heading === heading) last.entries.push(entry);
    else sections.push({ heading, entries: [entry] });
  }
  return sections;
}
