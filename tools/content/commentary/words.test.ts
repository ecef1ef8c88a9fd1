import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeWithTexts, openTestContent } from '../../../test/content';
import { TEXTS_DIR } from '../../paths';
import { withoutFootnoteMarks } from './footnote-marks';

// Words in against words out. The sources are read here crudely, and not by the build's readers.

const read = (pattern) =>
  globSync(join(TEXTS_DIR, pattern))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

/** Each word that `source` has more often than `built`, with the shortfall. */
function lostWords(source, built) {
  const counts = new Map();
  for (const [text, step] of [
    [source, 1],
    [built, -1],
  ]) {
    for (const word of text.toLowerCase().match(/\p{L}+/gu)) {
      counts.set(word, (counts.get(word) ?? 0) + step);
    }
  }
  return Object.fromEntries([...counts].filter(([, count]) => count > 0));
}

const withoutMarkers = (usfm) => usfm.replace(/\\f\*(iqt|qa|q)\b|\\[a-z]+\d?/g, ' ');
const withoutTags = (html) => html.replace(/<[^>]*>/g, '').replace(/&\w+;/g, ' ');

describeWithTexts('no word of the commentaries is lost', () => {
  const content = openTestContent();
  const joined = async (query) =>
    (await query.select('text').execute()).map(({ text }) => text).join('\n');
  const notes = (source) => content.selectFrom('commentary').where('source', '=', source);
  const inMatthew15 = (where) => where.between('firstKey', 47_015_001, 47_015_038);

  test('Haydock', async () => {
    const falseStart = /Abraham, before his vocation[^\\]*/;
    // The edition’s own Bible, with its headings and marginal references, is not imported.
    const scriptureAndTitles = /^\W?\\(v|p|x|c|cl|cd|s1|d|qa|id|ide|h|toc\d|i?mte?\d?)\b.*/gm;
    const source = withoutMarkers(
      read('haydock/*.sfm').replace(scriptureAndTitles, '').replace(falseStart, ''),
    );
    // Second verse numbers such as "[or 24.]", the key "N.B.", and scraps of markup.
    expect(lostWords(source, await joined(notes('haydock')))).toEqual({
      or: 43,
      n: 1,
      b: 2,
      f: 1,
      p: 2,
      style: 1,
      margin: 1,
      left: 1,
      px: 1,
      gt: 1,
    });
  });

  test('Challoner', async () => {
    const source = read('challoner/*.sfm')
      .match(/\\f .*?\\f\*|^\\(im|cd) [^\\]*/gm)
      .join('\n');
    const built = await Promise.all(
      [
        notes('challoner'),
        content.selectFrom('bookIntroductions'),
        content.selectFrom('chapterSummaries'),
      ].map(joined),
    );
    expect(lostWords(withoutMarkers(source), built.join('\n'))).toEqual({});
  });

  test('the Catena Aurea', async () => {
    const headingsNamesAndVerses =
      /<(h\d|strong)\b.*?<\/\1>|<p class="BD">\s*<span>\s*(Ver\. )?\d.*?<\/p>|PSEUDO-[A-Z]+/gs;
    const source = withoutTags(
      read('catena/*-[0-9][0-9].html').replace(headingsNamesAndVerses, ''),
    );
    const built = await joined(notes('catena').where((where) => where.not(inMatthew15(where))));
    const lost = Object.entries(lostWords(withoutFootnoteMarks(source), built));
    // The unnumbered halves of seven Gospel verses. Single letters are footnote marks.
    expect(
      lost.filter(([word]) => word.length > 1).reduce((sum, [, count]) => sum + count, 0),
    ).toBe(63);
  });

  test('its Matthew 15', async () => {
    const file = readFileSync(join(TEXTS_DIR, 'catena/matthew-second-edition.html'));
    const source = new TextDecoder('windows-1252')
      .decode(file)
      .split(/Gospel of Matthew, Chapter 1[56]/)[1]
      .split('</p>')
      .filter((paragraph) => !/color:\s*red/.test(paragraph))
      .join('\n');
    const lost = lostWords(withoutTags(source), await joined(notes('catena').where(inMatthew15)));
    // The Fathers' short names, and page marks.
    expect(Object.keys(lost).sort().join(' ')).toBe(
      'aug bede chrys gloss hilary jerome p raban remig',
    );
  });
});
