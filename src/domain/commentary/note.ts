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
