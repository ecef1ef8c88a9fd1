import type { Href } from 'expo-router';

import { bookById } from '../domain/scripture/books';
import { chapterOf, type ChapterAddress } from '../domain/scripture/chapters';
import type { VerseKey } from '../domain/scripture/verse-key';

const chapterPath = ({ bookId, chapter }: ChapterAddress) =>
  `/bible/${bookById(bookId).slug}/${chapter}`;

/** The reader, at the head of a chapter. */
export const chapterRoute = (address: ChapterAddress): Href => chapterPath(address);

/** The reader, at a verse. Throws if there is no such verse. */
export const readerRoute = (key: VerseKey): Href => `${chapterPath(chapterOf(key))}?verse=${key}`;
