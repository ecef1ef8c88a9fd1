import type { VerseKey } from '../../domain/scripture/verse-key';

export interface ScriptureTables {
  verse: { key: VerseKey; text: string };
}
