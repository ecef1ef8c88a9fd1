import type { VerseKey } from '../scripture/verse-key';

export type CommentarySource = 'catena' | 'haydock' | 'challoner';

/** `text` is plain, with a blank line between paragraphs. */
export interface Note {
  id: number;
  source: CommentarySource;
  firstKey: VerseKey;
  lastKey: VerseKey;
  author: string | null;
  text: string;
}

/** Each is of its time, so it is shown with its date. */
export const COMMENTARY_SOURCES: Record<CommentarySource, { name: string; date: string }> = {
  catena: { name: 'Catena Aurea', date: '13th century, translated 1841–45' },
  haydock: { name: 'Haydock', date: '1811–14' },
  challoner: { name: 'Challoner', date: '1749–52' },
};
