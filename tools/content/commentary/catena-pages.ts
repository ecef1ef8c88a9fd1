import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Parser } from 'htmlparser2';

import { ContentError } from '../content-error';
import { fatherNamed } from './fathers';
import { withoutFootnoteMarks } from './footnote-marks';
import type { Source } from './source';

/** An excerpt with no Father goes on from the one before. */
export type Block =
  | { kind: 'heading'; text: string }
  | { kind: 'gospel'; verse: number }
  | { kind: 'excerpt'; father?: string; text: string };

// A <span> does not mark the Gospel: hundreds hold commentary. A verse number does.
const VERSE_NUMBER = /^(?:Ver\. )?(\d+)/;

/** A name in capitals, which a footnote's letter may follow. */
const FATHER = /^([A-Z][A-Z -]+[A-Z]) ?\.(?!$)(?:[a-z1-3]\b)?[.;:]? ?/;

/** The later parts of verses that are expounded a clause at a time. These have no number. */
const HALF_VERSES = [
  'And the Word was with God.',
  'And the Word was God',
  'And without him was not any thing made',
  'And the life was the light of men.',
  'Thy will be done in earth as it is in Heaven.',
  'But deliver us from evil. Amen.',
  'And they shall see the Son of man coming in the clouds of heaven with power and great glory.',
];

function paragraphsOf(html: string) {
  const paragraphs: { tag: string; text: string }[] = [];
  const isParagraph = (tag: string) => tag === 'p' || tag === 'h3';
  let text = '';
  new Parser({
    onopentagname(tag) {
      if (isParagraph(tag)) text = '';
    },
    ontext: (piece) => (text += piece),
    onclosetag(tag) {
      if (isParagraph(tag))
        paragraphs.push({ tag, text: text.replace(/\s{2,}|[^\S ]/g, ' ').trim() });
    },
  }).end(html);
  return paragraphs.filter((found) => found.text !== '' && !HALF_VERSES.includes(found.text));
}

function gospelOrExcerpt(text: string): Block {
  const verse = VERSE_NUMBER.exec(text)?.[1];
  return verse ? { kind: 'gospel', verse: Number(verse) } : { kind: 'excerpt', text };
}

function firstEdition(file: string): Block[] {
  return paragraphsOf(readFileSync(file, 'utf8')).map(({ tag, text: marked }) => {
    if (tag === 'h3') return { kind: 'heading', text: marked };
    const text = withoutFootnoteMarks(marked);
    const [label, name] = FATHER.exec(text) ?? [];
    if (!label || !name) return gospelOrExcerpt(text);
    const father = fatherNamed(name);
    if (!father) throw new ContentError(`${file}: ${name} is not in fathers.ts.`);
    // A few excerpts have lost their first words.
    return { kind: 'excerpt', father, text: text.slice(label.length).replace(/^(?=[a-z])/, '…') };
  });
}

/** This edition has no headings, and writes "Aug., de Trin., xv, 10: The Lord...". */
function matthewFifteen(file: string): Block[] {
  const html = new TextDecoder('windows-1252').decode(readFileSync(file));
  const chapter = html.split(/Gospel of Matthew, Chapter 1[56]/)[1] ?? '';
  return paragraphsOf(chapter)
    .map(({ text }) => text.replace(/ ?\[p\. \d+\]/g, '').trim())
    .filter((text) => text !== '')
    .map((text) => {
      const [label = '', name = '', work] = /^(\w+)[., ]*([^:]{0,40}): /.exec(text) ?? [];
      const father = fatherNamed(name);
      if (!father) return gospelOrExcerpt(text);
      const reference = work ? `(${work}) ` : '';
      return { kind: 'excerpt', father, text: reference + text.slice(label.length) };
    });
}

export function readCatenaPage({ textsDir, book }: Source, chapter: number): Block[] {
  const file = (name: string) => join(textsDir, 'catena', `${book.slug}-${name}.html`);
  return book.slug === 'matthew' && chapter === 15
    ? matthewFifteen(file('second-edition'))
    : firstEdition(file(String(chapter).padStart(2, '0')));
}
