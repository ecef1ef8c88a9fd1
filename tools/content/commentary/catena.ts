import { parseCitation } from '../../../src/domain/scripture/citation';
import { resolveCitation } from '../../../src/domain/scripture/resolve-citation';
import { readCatenaPage, type Block } from './catena-pages';
import { joinParagraphs } from './paragraphs';
import type { NewNote, Source } from './source';

const GOSPELS = ['matthew', 'mark', 'luke', 'john'];

/** Headings that do not cover what their sections expound. */
const CORRECTIONS: Record<string, string> = {
  'Matthew 5:14': 'Matthew 5:14–16',
};

interface Section {
  heading: string | null;
  /** The numbers of the Gospel verses that open it. */
  verses: number[];
  excerpts: { father?: string; paragraphs: string[] }[];
}

function sectionsOf(blocks: Block[]): Section[] {
  const sections: Section[] = [{ heading: null, verses: [], excerpts: [] }];
  for (const block of blocks) {
    const section = sections.at(-1)!;
    const excerpt = section.excerpts.at(-1);
    if (block.kind === 'heading') {
      sections.push({ heading: block.text, verses: [], excerpts: [] });
    } else if (block.kind === 'gospel' && excerpt) {
      // Two sections share one heading, so each goes by its own verses.
      const first = section.verses[0] ?? block.verse;
      section.heading = null;
      section.verses = [first, Math.max(first, block.verse - 1)];
      sections.push({ heading: null, verses: [block.verse], excerpts: [] });
    } else if (block.kind === 'gospel') {
      section.verses.push(block.verse);
    } else if (block.father || !excerpt) {
      section.excerpts.push({ father: block.father, paragraphs: [block.text] });
    } else {
      excerpt.paragraphs.push(block.text);
    }
  }
  return sections.filter(({ excerpts }) => excerpts.length > 0);
}

function chapterNotes(source: Source, chapter: number): NewNote[] {
  return sectionsOf(readCatenaPage(source, chapter)).flatMap(({ heading, verses, excerpts }) => {
    const cited = `${source.book.name} ${heading ?? `${chapter}:${verses[0]}–${verses.at(-1)}`}`;
    // The translators number the verses as today's Bibles do.
    const citation = parseCitation(CORRECTIONS[cited] ?? cited);
    const keys = citation ? resolveCitation(citation).keys : [];
    if (keys.length === 0) {
      source.unplaced(`${excerpts.length} excerpts on ${cited}`);
      return [];
    }
    return excerpts.map(({ father, paragraphs }) => ({
      source: 'catena',
      firstKey: Math.min(...keys),
      lastKey: Math.max(...keys),
      author: father ?? null,
      text: joinParagraphs(paragraphs),
    }));
  });
}

export function readCatena(source: Source): NewNote[] {
  const { slug, chapterCount } = source.book;
  if (!GOSPELS.includes(slug)) return [];
  return Array.from({ length: chapterCount }, (_, index) => chapterNotes(source, index + 1)).flat();
}
