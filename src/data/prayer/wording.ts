import type { Language, Paragraph, Wording } from '../../domain/prayer/prayer';
import type { ContentDb } from '../content-db';
import { readPassage } from '../scripture/passage';
import type { Block, StoredWording } from './tables';

/** Up to this many verses run on. More are a psalm or canticle, and each begins a line. */
const SHORT_READING = 3;

async function readScripture(content: ContentDb, citation: string): Promise<Paragraph[]> {
  const verses = (await readPassage(content, citation)).verses.map(({ text }) => text);
  const text = verses.join(verses.length > SHORT_READING ? '\n' : ' ');
  const reference: Paragraph = { kind: 'citation', text: citation };
  return text ? [{ kind: 'scripture', text }, reference] : [reference];
}

async function expand(
  content: ContentDb,
  wording: StoredWording,
  language: Language,
): Promise<Paragraph[]> {
  async function expandBlock({ kind, text }: Block): Promise<Paragraph[]> {
    if (kind === 'scripture') return readScripture(content, text);
    if (kind !== 'prayer') return [{ kind, text }];
    const included = await content
      .selectFrom('prayers')
      .select('wording')
      .where('id', '=', text)
      .executeTakeFirstOrThrow();
    return expand(content, JSON.parse(included.wording) as StoredWording, language);
  }
  return (await Promise.all((wording[language] ?? wording.english).map(expandBlock))).flat();
}

/** Puts the words of other prayers and of Scripture where the stored text only names them. */
export async function expandWording(content: ContentDb, wording: StoredWording): Promise<Wording> {
  return {
    english: await expand(content, wording, 'english'),
    latin: wording.latin && (await expand(content, wording, 'latin')),
  };
}
