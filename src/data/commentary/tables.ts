import type { CommentarySource } from '../../domain/commentary/note';
import type { VerseKey } from '../../domain/scripture/verse-key';

export interface CommentaryTables {
  commentary: {
    id: number;
    source: CommentarySource;
    firstKey: VerseKey;
    lastKey: VerseKey;
    author: string | null;
    text: string;
  };
}
