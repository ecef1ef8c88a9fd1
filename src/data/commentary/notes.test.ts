import { describeWithTexts, openTestContent } from '../../../test/content';
import { citeNote } from '../../domain/commentary/cite-note';
import { bookBySlug, BOOKS } from '../../domain/scripture/books';
import { douayVersesOfBook } from '../../domain/scripture/douay-verses';
import { readPassage } from '../scripture/passage';
import { readBookIntroduction, readChapterSummary } from './introductions';
import { readNotes } from './notes';

describeWithTexts('the commentaries', () => {
  const content = openTestContent();
  let all;
  beforeAll(async () => {
    all = await content.selectFrom('commentary').selectAll().execute();
  });

  async function notesOn(citation, source) {
    const { verses } = await readPassage(content, citation);
    return (await readNotes(content, verses[0].key)).filter((note) => note.source === source);
  }

  test.each([
    ['Jonah 1:2', 'haydock', 'the capital city of the Assyrian empire'],
    ['Psalm 10:3', 'haydock', 'Blessed by flatterers'],
    ['Psalm 115:4', 'haydock', 'All Catholics agree'],
    ['Psalm 13:6', 'haydock', 'Man must attribute nothing'],
    ['Mark 16:14', 'haydock', 'usteron, posterius'],
    ['John 1:1', 'haydock', '\n\n† Ver. 1. Et Deus erat Verbum'],
    ['2 Peter 1:1', 'haydock', 'Introduction to the book'],
    ['Jude 19', 'challoner', 'Sensual men'],
    ['Psalm 120:1', 'challoner', 'A gradual canticle'],
    ['Daniel 13:1', 'challoner', 'This history of Susanna'],
    ['Matthew 5:4', 'catena', 'mourn'],
    ['Matthew 5:5', 'catena', 'The meek'],
    ['Matthew 5:16', 'catena', 'That they may see your good works'],
    ['Matthew 15:2', 'catena', 'faulty for two reasons'],
    ['Luke 2:26', 'catena', 'Simeon'],
    ['John 1:1', 'catena', 'For Scripture calls God’s laws'],
  ])('%s has its note from %s', async (citation, source, words) => {
    const texts = (await notesOn(citation, source)).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringContaining(words));
  });

  test.each([
    ['Mark 9:2', 48_008_039, 48_009_007, 'Mark 9:1-8'],
    ['Matthew 16:2', 47_015_039, 47_016_004, 'Matthew 15:39—16:4'],
    ['John 6:71', 50_006_061, 50_006_072, 'John 6:60-71'],
  ])('the Catena on %s has the Douay’s numbers', async (citation, firstKey, lastKey, cited) => {
    const [note] = await notesOn(citation, 'catena');
    expect(note).toMatchObject({ firstKey, lastKey });
    expect(citeNote(note)).toBe(cited);
  });

  test('Haydock has every chapter, and the Catena every verse of the Gospels', () => {
    const haydock = all.filter(({ source }) => source === 'haydock');
    expect(new Set(haydock.map(({ firstKey }) => Math.floor(firstKey / 1e3))).size).toBe(1334);
    const catena = all.filter(({ source }) => source === 'catena');
    const bare = [47, 48, 49, 50]
      .flatMap(douayVersesOfBook)
      .filter((key) => !catena.some(({ firstKey, lastKey }) => firstKey <= key && key <= lastKey));
    expect(bare).toEqual([]);
  });

  test('each note begins and ends on a verse, within two chapters', () => {
    const keys = new Set(BOOKS.flatMap(({ id }) => douayVersesOfBook(id)));
    const fits = ({ firstKey, lastKey }) =>
      keys.has(firstKey) && keys.has(lastKey) && firstKey <= lastKey && lastKey - firstKey < 1200;
    expect(all.filter((note) => !fits(note))).toEqual([]);
  });

  test('no markup is left, and no Father’s name is buried in another’s excerpt', () => {
    const markup = /[\\{}|<>*_^`\u0080-\u009f\ufffd]|--|&\w+;|\[p\. \d| {2}|\n{3}|^\s|\s$|^$/;
    const isSpoilt = ({ source, text }) =>
      markup.test(text) || (source === 'catena' && /[A-Z]{5}/.test(text));
    expect(all.filter(isSpoilt)).toEqual([]);
  });

  test('only three excerpts, which the source leaves unsigned, have no Father', () => {
    const unsigned = all.filter(({ source, author }) => source === 'catena' && !author);
    expect(unsigned.map(citeNote)).toEqual(['Matthew 1:6-8', 'Luke 1:30-33', 'John 19:23-24']);
  });

  test('summaries go by the reader’s psalm numbers', async () => {
    const summary = (chapter) =>
      readChapterSummary(content, { bookId: bookBySlug('psalms').id, chapter });
    expect(await summary(23)).toContain('spiritual benefits');
    expect(await summary(57)).toMatch(/^The prophet prays/);
    expect(await summary(115)).toContain('idols are vain');
    expect(await summary(116)).toMatch(/just man in affliction.*From verse 10/);
  });

  test('a book has Challoner’s introduction, if he wrote one', async () => {
    expect(await readBookIntroduction(content, bookBySlug('jonah').id)).toMatch(
      /^Jonah prophesied/,
    );
    expect(await readBookIntroduction(content, bookBySlug('2-kings').id)).toBeNull();
  });
});
