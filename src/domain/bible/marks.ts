import type { VerseKey } from '../scripture/verse-key';

export type MarkKind = 'bookmark' | 'highlight';

export interface VerseMark {
  verseKey: VerseKey;
  kind: MarkKind;
}

export const isMarked = (marks: readonly VerseMark[] | undefined, key: VerseKey, kind: MarkKind) =>
  marks?.some((mark) => mark.verseKey === key && mark.kind === kind) ?? false;
