import type { Note } from '../commentary/note';
import { nameVerse } from './names';

export interface NoteParagraph {
  key: string;
  /** The verses spoken of, wherever they are not those of the paragraph before. */
  scope: string | null;
  /** Only on a note's first paragraph. */
  author: string | null;
  text: string;
}

function scopeOf({ firstKey, lastKey }: Note): string {
  const [first, last] = [nameVerse(firstKey).title, nameVerse(lastKey).title];
  if (first === last) return first;
  const [, chapter, from] = /^(.+:)(\d+)/.exec(first) ?? [];
  return chapter && last.startsWith(chapter)
    ? `${chapter}${from}-${last.split(/[:-]/).at(-1)}`
    : `${first} to ${last}`;
}

/** The notes on a verse as one list, so that only the paragraphs in view need be drawn. */
export function noteParagraphs(notes: readonly Note[]): NoteParagraph[] {
  const scopes = notes.map(scopeOf);
  return notes.flatMap((note, place) => {
    const newScope =
      place === 0 ? note.firstKey !== note.lastKey : scopes[place] !== scopes[place - 1];
    return note.text.split('\n\n').map((text, index) => ({
      key: `${note.id}.${index}`,
      scope: (index === 0 && newScope && scopes[place]) || null,
      author: index === 0 ? note.author : null,
      text,
    }));
  });
}
