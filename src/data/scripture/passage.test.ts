import { describeWithTexts, openTestContent } from '../../../test/content';
import { readPassage } from './passage';

describeWithTexts('readPassage', () => {
  let content;
  beforeAll(async () => {
    content = await openTestContent();
  });
  afterAll(() => content.destroy());

  const read = (citation) => readPassage(content, citation);
  const numbers = ({ verses }) => verses.map(({ verse }) => verse);

  test('shows the verses that exist and lists those that do not', async () => {
    const passage = await read('Mark 12:28-34, 56-60');
    expect(numbers(passage)).toEqual([28, 29, 30, 31, 32, 33, 34]);
    expect(passage.unavailable).toEqual(['Mark 12:56-60']);
  });

  test('shows all 13 verses of a Gospel in two ranges', async () => {
    const passage = await read('John 1:6-8, 19-28');
    expect(numbers(passage)).toEqual([6, 7, 8, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28]);
    expect(passage).toMatchObject({ unavailable: [], douayCitation: null, approximate: false });
  });

  test('gives whole verses, once, in the cited order', async () => {
    expect(numbers(await read('Isaiah 38:6a, 6b, 21-22, 7-8'))).toEqual([6, 21, 22, 7, 8]);
  });

  test('text that is no citation is unavailable as a whole', async () => {
    expect(await read("Lord's Prayer")).toMatchObject({
      verses: [],
      unavailable: ["Lord's Prayer"],
    });
  });

  test.each([
    ['John 3:16, 18b, 20', 3],
    ...[...'-‐‑‒–—―−'].map((dash) => [`jn 18:1${dash}19:42`, 82]),
    ['Jude 3', 1],
    ['Genesis 1-3', 80],
  ])('%s has %i verses', async (citation, count) => {
    expect((await read(citation)).verses).toHaveLength(count);
  });

  test.each([
    ['Psalm 23:1', 'Psalm 22:1', 'The Lord ruleth me'],
    ['1 Kings 19:9', '3 Kings 19:9', 'Elias'],
    ['Malachi 3:19', 'Malachias 4:1', 'furnace'],
    ['John 6:51', 'John 6:51-52', 'living bread'],
    ['Exodus 7:26', 'Exodus 8:1', 'Let my people go'],
    ['Numbers 17:23', 'Numbers 17:8', 'almonds'],
    ['1 Kings 5:9', '3 Kings 4:29', 'wisdom'],
    ['Job 40:25', 'Job 40:20', 'leviathan'],
    ['Psalm 10:1', 'Psalm 9:22', 'afar off'],
    ['Song of Songs 6:3', 'Canticle of Canticles 6:2', 'my beloved'],
    ['Wisdom 11:24', 'Wisdom 11:25', 'lovest all things'],
    ['Sirach 7:36', 'Ecclesiasticus 7:40', 'last end'],
    ['Ezekiel 1:28', 'Ezechiel 1:28; 2:1', 'glory of the Lord'],
    ['Daniel 14:23', 'Daniel 14:22', 'dragon'],
    ['Hosea 6:2', 'Osee 6:3', 'third day'],
    ['Matthew 5:4', 'Matthew 5:5', 'mourn'],
  ])('%s is %s', async (citation, douayCitation, words) => {
    const passage = await read(citation);
    expect(passage.douayCitation).toBe(douayCitation);
    expect(passage.verses.map(({ text }) => text).join(' ')).toContain(words);
  });

  test("no verse keeps markup or an editor's reference", async () => {
    const verses = await content.selectFrom('verse').selectAll().execute();
    expect(verses).toHaveLength(35_804);
    expect(verses.filter(({ text }) => /[\\[\]\d*]|\s\s|^\s|\s$/.test(text))).toEqual([]);
  });
});
